import {setupSchema} from '@village/contract/accounts/schemas';
import type {Setup, SignUp} from '@village/contract/accounts/user';
import {readCoordinates} from '@village/contract/directory/coordinates';
import {wordsOf} from '@village/contract/text/fold';
import {refuseField} from '@village/contract/validation/fields';
import Joi from 'joi';

export interface SetupValues {
  token: string;
  village: {name: string; slug: string; postcode: string; insee: string};
  /** As pasted from a map. */
  position: string;
  operator: SignUp;
}

export const slugFrom = (name: string) => wordsOf(name).join('-');

const position = Joi.string()
  .trim()
  .custom((text: string, helpers) =>
    readCoordinates(text)
      ? text
      : refuseField(helpers, {
          fr: 'Collez deux nombres, par exemple 47.7296, 0.5728.',
          en: 'Paste two numbers, such as 47.7296, 0.5728.',
        }),
  )
  .strip();

export const setupFormSchema = setupSchema.append<Setup & {position?: string}>({
  position,
});

export function toSetup(values: SetupValues) {
  // Unreadable coordinates are refused once, under `position`.
  const place = readCoordinates(values.position) ?? {lat: 0, lng: 0};
  return {...values, village: {...values.village, ...place}};
}
