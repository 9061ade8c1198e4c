import Joi from 'joi';

import * as field from '../validation/fields';
import {PLATFORMS, type AfterQuery, type DeviceRegistration} from './device';
import {LIST_LIMIT, MAX_PUSH_BODY, type NewPush} from './notification';
import {PUSH_TARGET_TYPES} from './target';
import {isTopic, MAX_TOPICS} from './topics';

const MIN_TOKEN_LENGTH = 16;

const sequence = Joi.number().integer().min(0);

const topic = Joi.string()
  .max(200)
  .custom((value: string, helpers) =>
    isTopic(value)
      ? value
      : field.refuseField(helpers, {
          fr: 'Ce thème n’existe pas. Exemple : mon-village:events.',
          en: 'There is no such topic. Example: my-village:events.',
        }),
  )
  .description('<slug>:alerts, :lostfound, :events, :deals or :entry:<id>');

export const deviceToken = Joi.string()
  .min(MIN_TOKEN_LENGTH)
  .max(256)
  .pattern(/^[!-~]+$/)
  .description('A random secret that the device makes and keeps');

export const deviceSchema = Joi.object<DeviceRegistration>({
  token: deviceToken.required(),
  platform: Joi.string()
    .valid(...PLATFORMS)
    .required(),
  topics: field.list(topic, MAX_TOPICS).required(),
  after: sequence,
});

export const afterQuerySchema = Joi.object<AfterQuery>({after: sequence});

export const pushSchema = Joi.object<NewPush>({
  topic: topic.required(),
  title: field.title.required(),
  body: field.text(1, MAX_PUSH_BODY).required(),
  target: field.clearable(
    Joi.string().pattern(
      new RegExp(`^(?:${PUSH_TARGET_TYPES.join('|')}):[\\w-]{1,64}$`),
    ),
  ),
  requestId: field.id,
});

export const readSchema = Joi.object({
  ids: field.list(field.id, LIST_LIMIT).min(1).required(),
});

export const notificationSettingsSchema = Joi.object({
  byEmail: Joi.boolean().required(),
});
