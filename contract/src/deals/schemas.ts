import Joi from 'joi';

import * as field from '../validation/fields';
import type {DealInput, DealQuery} from './deal';

export const dealSchema = Joi.object<DealInput>({
  entryId: field.id.required(),
  title: field.title.required(),
  conditions: field.optionalText(2000).default(''),
  code: field.clearable(field.text(1, 40)).default(null),
  validFrom: field.day.required(),
  validTo: field.day.required(),
  push: Joi.boolean(),
}).custom(field.inOrder('validFrom', 'validTo'));

export const dealQuerySchema = Joi.object<DealQuery>({
  entryId: field.id,
  cursor: field.cursor,
});
