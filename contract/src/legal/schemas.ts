import Joi from 'joi';

import type {Localised} from '../language';
import {optionalText, text} from '../validation/fields';
import {MAX_LEGAL_LENGTH} from './page';

export const legalTextSchema = Joi.object<Localised>({
  fr: text(10, MAX_LEGAL_LENGTH).required(),
  en: optionalText(MAX_LEGAL_LENGTH).default(''),
});
