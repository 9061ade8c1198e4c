import type {ValidationErrorItem} from 'joi';

import type {Localised} from '../language';

const REQUIRED = {
  fr: 'Ce champ est obligatoire.',
  en: 'This field is required.',
};

/** What to tell a person about one failed joi rule. */
export function messageFor({type, context}: ValidationErrorItem): Localised {
  const limit = String(context?.limit);
  if (context?.text) {
    return context.text;
  }
  switch (context?.value === null ? 'any.required' : type) {
    case 'any.required':
    case 'string.empty':
      return REQUIRED;
    case 'string.min':
      return {
        fr: `Saisissez au moins ${limit} caractères.`,
        en: `Enter at least ${limit} characters.`,
      };
    case 'string.max':
      return {
        fr: `Saisissez au plus ${limit} caractères.`,
        en: `Enter at most ${limit} characters.`,
      };
    case 'string.email':
      return {
        fr: 'Saisissez une adresse e-mail valide.',
        en: 'Enter a valid e-mail address.',
      };
    case 'number.base':
      return {fr: 'Saisissez un nombre.', en: 'Enter a number.'};
    case 'number.integer':
      return {fr: 'Saisissez un nombre entier.', en: 'Enter a whole number.'};
    case 'number.min':
      return {fr: `Le minimum est ${limit}.`, en: `The minimum is ${limit}.`};
    case 'number.max':
      return {fr: `Le maximum est ${limit}.`, en: `The maximum is ${limit}.`};
    case 'array.min':
      return {
        fr: `Il en faut au moins ${limit}.`,
        en: `At least ${limit} are needed.`,
      };
    case 'array.max':
      return {
        fr: `Vous pouvez en mettre ${limit} au plus.`,
        en: `You can add ${limit} at most.`,
      };
    case 'array.unique':
      return {
        fr: 'Cette valeur figure déjà dans la liste.',
        en: 'This value is already in the list.',
      };
    case 'any.only':
      return context?.value === ''
        ? REQUIRED
        : {
            fr: 'Choisissez une des valeurs proposées.',
            en: 'Choose one of the offered values.',
          };
    case 'object.base':
      return {
        fr: 'Un objet JSON est attendu.',
        en: 'A JSON object is expected.',
      };
    default:
      return {
        fr: 'Cette valeur n’est pas valide.',
        en: 'This value is not valid.',
      };
  }
}
