import Joi from 'joi';

import {fold} from '../text/fold';
import * as field from '../validation/fields';
import {MAX_NUMBERS, NUMBER_GROUPS, type NumberInput} from './number';

const lettersOf = (text: string) => fold(text).replace(/[^a-z]/g, '');

/** "Santé" and "town_hall" name the usual groups too. */
const group = field.text(1, 60).custom((typed: string) => {
  const usual = Object.entries(NUMBER_GROUPS).find(([, label]) =>
    [label.fr, label.en].map(lettersOf).includes(lettersOf(typed)),
  );
  return usual?.[0] ?? typed;
});

export const numberSchema = Joi.object<NumberInput>({
  group: group.required(),
  label: field.text(2, 80).required(),
  phone: field.phoneOrShortNumber.required(),
  note: field.clearable(field.text(1, 300)).default(null),
  validFrom: field.clearable(field.instant).default(null),
  validTo: field.clearable(field.instant).default(null),
  order: Joi.number().integer().min(0).max(1_000_000),
}).custom(field.inOrder('validFrom', 'validTo'));

export const numberOrderSchema = Joi.object({
  ids: field.list(field.id, MAX_NUMBERS).required(),
});
