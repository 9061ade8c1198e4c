import Joi from 'joi';

import {id, text} from '../validation/fields';
import {MAX_REASON_LENGTH} from './reasons';
import {ITEM_TYPES, type Decision, type ReportInput} from './report';

const reason = text(1, MAX_REASON_LENGTH);

export const reasonSchema = Joi.object<{reason: string}>({
  reason: reason.required(),
});

export const reportSchema = Joi.object<ReportInput>({
  itemType: Joi.string()
    .valid(...ITEM_TYPES)
    .required(),
  itemId: id.required(),
  reason: reason.required(),
});

export const hidingSchema = Joi.object<Decision>({reason});

export const decisionSchema = Joi.object<Decision>({
  resolved: Joi.boolean().valid(true),
  hidden: Joi.boolean(),
  reason,
}).or('resolved', 'hidden');
