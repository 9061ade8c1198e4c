import Joi from 'joi';

import {newPostSchema, postFields, postQueryFields} from '../posts/schemas';
import {
  clearable,
  day,
  id,
  instant,
  list,
  optionalText,
  photoUrl,
  refuseField,
  scope,
  text,
} from '../validation/fields';
import {isChipOrTattoo, normaliseChip} from './chip';
import {COLOURS, SUBJECTS} from './details';
import type {LostFoundInput} from './report';
import type {SightingInput} from './sighting';

const MAX_PLACE = 200;

const kind = Joi.string().valid('lost', 'found');
const category = Joi.string().valid('animal', 'object');
const colours = Object.keys(COLOURS);

const chip = Joi.string()
  .max(40)
  .custom((typed: string, helpers) =>
    isChipOrTattoo(normaliseChip(typed))
      ? normaliseChip(typed)
      : refuseField(helpers, {
          fr: 'Une puce a 15 chiffres, un tatouage 6 ou 7 caractères.',
          en: 'A chip has 15 digits, a tattoo 6 or 7 characters.',
        }),
  );

const fields = {
  ...postFields('lostfound'),
  kind,
  category,
  occurredOn: day,
  place: optionalText(MAX_PLACE),
  subject: clearable(Joi.string().valid(...Object.keys(SUBJECTS))),
  colours: list(Joi.string().valid(...colours), colours.length),
  chip: clearable(chip),
  dropOff: clearable(id),
};

export const lostFoundSchema = newPostSchema<LostFoundInput>(fields, [
  'kind',
  'category',
]);

export const lostFoundChangesSchema = Joi.object({
  ...fields,
  status: Joi.string().valid('open', 'resolved', 'hidden'),
});

export const lostFoundQuerySchema = Joi.object({
  ...postQueryFields,
  scope,
  kind: kind.empty(''),
  category: category.empty(''),
});

export const sightingSchema = Joi.object<SightingInput>({
  seenAt: instant.required(),
  place: text(2, MAX_PLACE).required(),
  note: optionalText(500),
  photoUrl: clearable(photoUrl),
  requestId: id,
});
