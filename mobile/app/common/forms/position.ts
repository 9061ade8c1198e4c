import {readCoordinates} from '@village/contract/directory/coordinates';
import {refuseField} from '@village/contract/validation/fields';
import Joi from 'joi';

/** Coordinates as pasted from a map, read into `{lat, lng}`. */
export const pastedPosition = Joi.string().custom(
  (text: string, helpers) =>
    readCoordinates(text) ??
    refuseField(helpers, {
      fr: 'Indiquez la latitude puis la longitude, par exemple 47.7283, 0.5726.',
      en: 'Give the latitude then the longitude, such as 47.7283, 0.5726.',
    }),
);

/** For a form's input: unreadable coordinates are then refused once, under `position`. */
export function positionOrZero(text: string) {
  return readCoordinates(text) ?? {lat: 0, lng: 0};
}
