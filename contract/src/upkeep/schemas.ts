import Joi from 'joi';

import {entryFields} from '../directory/schemas';
import * as field from '../validation/fields';
import {
  CORRECTABLE_FIELDS,
  LONGEST_NOTE,
  fieldsOf,
  type CorrectionInput,
  type CorrectionQuery,
} from './correction';

export const NOTHING_TO_CORRECT = {
  fr: 'Modifiez une information, ou dites ce qui ne va pas.',
  en: 'Change a detail, or say what is wrong.',
};

const changes = Joi.object(
  Object.fromEntries(CORRECTABLE_FIELDS.map(name => [name, entryFields[name]])),
);

export const correctionSchema = Joi.object<CorrectionInput>({
  changes: changes.default({}),
  note: field.optionalText(LONGEST_NOTE).default(''),
}).custom((input: CorrectionInput, helpers) =>
  input.note || fieldsOf(input.changes).length > 0
    ? input
    : field.refuseField(helpers, NOTHING_TO_CORRECT, 'note'),
);

export const correctionQuerySchema = Joi.object<CorrectionQuery>({
  entryId: field.id,
  cursor: field.cursor,
});
