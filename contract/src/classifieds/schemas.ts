import Joi from 'joi';

import {newPostSchema, postFields, postQueryFields} from '../posts/schemas';
import {refuseField, text} from '../validation/fields';
import {findAdCategory} from './categories';
import {MAX_PRICE_CENTS, type ClassifiedInput} from './classified';

const category = text(1, 80).custom(
  (typed: string) => findAdCategory(typed) ?? typed,
);

// The form shows euros, so a limit in cents would mislead.
const priceCents = Joi.number()
  .allow(null)
  .custom((cents: number, helpers) =>
    Number.isInteger(cents) && cents >= 0 && cents <= MAX_PRICE_CENTS
      ? cents
      : refuseField(helpers, {
          fr: 'Indiquez un prix entre 0 et 100 000 €.',
          en: 'Give a price between €0 and €100,000.',
        }),
  )
  .description(`Whole cents, from 0 to ${MAX_PRICE_CENTS}`);

const fields = {...postFields('classified'), category, priceCents};

export const classifiedSchema = newPostSchema<ClassifiedInput>(fields, [
  'category',
]);

export const classifiedChangesSchema = Joi.object({
  ...fields,
  status: Joi.string().valid('active', 'hidden', 'expired'),
});

export const classifiedQuerySchema = Joi.object({
  ...postQueryFields,
  category: category.empty(''),
});
