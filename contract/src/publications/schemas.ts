import Joi from 'joi';

import * as field from '../validation/fields';
import type {PublicationQuery} from './publication';

export const publicationFields = {
  entryId: field.clearable(field.id),
  title: field.title.required(),
  push: Joi.boolean(),
  requestId: field.id,
};

export const publicationQuerySchema = Joi.object<PublicationQuery>({
  entryId: field.id,
  cursor: field.cursor,
});
