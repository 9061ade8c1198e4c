import Joi from 'joi';

import {publicationFields} from '../publications/schemas';
import * as field from '../validation/fields';
import type {AnnouncementInput} from './announcement';

export const announcementSchema = Joi.object<AnnouncementInput>({
  ...publicationFields,
  body: field.description.required(),
});
