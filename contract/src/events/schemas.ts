import Joi from 'joi';

import {
  publicationFields,
  publicationQuerySchema,
} from '../publications/schemas';
import {idOfLabel} from '../text/labels';
import * as field from '../validation/fields';
import {EVENT_CATEGORIES, type EventInput, type EventQuery} from './event';

const category = field
  .text(1, 40)
  .custom((typed: string) => idOfLabel(EVENT_CATEGORIES, typed));

export const eventSchema = Joi.object<EventInput>({
  ...publicationFields,
  description: field.description.required(),
  startAt: field.instant.required(),
  endAt: field.clearable(field.instant).default(null),
  place: field.optionalText(200).default(''),
  category: category.default('other'),
  imageUrl: field.clearable(field.photoUrl).default(null),
}).custom(field.inOrder('startAt', 'endAt'));

export const eventQuerySchema = publicationQuerySchema.append<EventQuery>({
  category: category.empty(''),
  past: Joi.boolean().truthy('1').falsy('0'),
  scope: field.scope,
});
