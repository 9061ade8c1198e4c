import Joi from 'joi';

import {idOfLabel} from '../text/labels';
import * as field from '../validation/fields';
import {MAX_NUMBERS, NUMBER_GROUPS, type NumberInput} from './number';

const group = field
  .text(1, 60)
  .custom((typed: string) => idOfLabel(NUMBER_GROUPS, typed));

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
