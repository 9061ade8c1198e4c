import Joi from 'joi';

import {
  clearable,
  cursor,
  description,
  id,
  list,
  phone,
  photoUrl,
  text,
  title,
} from '../validation/fields';
import {POST_RULES, type PostType} from './post';

export const PHONE_NEEDED = {
  fr: 'Indiquez le numéro à afficher.',
  en: 'Enter the number to show.',
};

export function postFields(type: PostType) {
  return {
    title,
    description,
    photos: list(photoUrl, POST_RULES[type].maxPhotos),
    contactMode: Joi.string().valid('message', 'phone'),
    // A number left in a form that was switched back to messages is no fault.
    phone: Joi.when('contactMode', {
      is: 'message',
      then: Joi.any().strip(),
      otherwise: clearable(phone),
    }),
  };
}

/** The schema of a new post, which needs a title, a description and these fields. */
export function newPostSchema<Input>(
  fields: Joi.SchemaMap,
  required: string[],
): Joi.ObjectSchema<Input> {
  return Joi.object({...fields, requestId: id}).fork(
    ['title', 'description', ...required],
    field => field.required(),
  );
}

export const postQueryFields = {cursor, q: text(0, 200)};
