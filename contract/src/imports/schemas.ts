import Joi from 'joi';

import {
  COLUMN_FIELDS,
  type ImportChoices,
  type ImportOrder,
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_ROWS,
} from './imports';

const choices = {
  mapping: Joi.array()
    .max(MAX_IMPORT_COLUMNS)
    .items(Joi.valid(...COLUMN_FIELDS, null)),
  kind: Joi.string().valid('merchant', 'association'),
  withContacts: Joi.boolean(),
};

export const importChoicesSchema = Joi.object<ImportChoices>(choices);

export const importOrderSchema = Joi.object<ImportOrder>({
  ...choices,
  unticked: Joi.array()
    .max(MAX_IMPORT_ROWS)
    .items(Joi.number().integer().min(0)),
});
