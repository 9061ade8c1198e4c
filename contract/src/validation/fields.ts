import Joi, {type CustomHelpers, type ErrorReport} from 'joi';

import type {Localised} from '../language';
import {isDay} from '../time/days';
import {readPhone} from './phone';

/** Refuses a value from a `custom` rule; `field` names a child of an object. */
export function refuseField(
  helpers: CustomHelpers,
  message: Localised,
  field?: string,
): ErrorReport {
  return helpers.error('any.invalid', {text: message, field});
}

const trimmed = Joi.string().trim();

/** Free text, whose length is counted in characters after trimming. */
export function text(min: number, max: number): Joi.StringSchema {
  const schema = trimmed
    .normalize('NFC')
    .custom((value: string, helpers) => {
      const length = value.length > max * 2 ? Infinity : [...value].length;
      if (length < min) {
        return helpers.error('string.min', {limit: min});
      }
      return length > max ? helpers.error('string.max', {limit: max}) : value;
    })
    .description(`${min} to ${max} characters`);
  return min === 0 ? schema.allow('') : schema;
}

const blank = trimmed.valid('', null);

function whenBlank(
  schema: Joi.Schema,
  replacement: '' | null,
): Joi.AlternativesSchema {
  return Joi.alternatives()
    .conditional(blank.required(), {then: blank, otherwise: schema})
    .custom((value: unknown) =>
      value === '' || value === null ? replacement : value,
    );
}

/** Lets a field be cleared: null and blank text both become null. */
export function clearable(schema: Joi.Schema): Joi.AlternativesSchema {
  return whenBlank(schema, null);
}

/** Text that may be left blank. Null is taken as blank too. */
export function optionalText(max: number): Joi.AlternativesSchema {
  return whenBlank(text(1, max), '');
}

export const title = text(3, 80);
export const description = text(10, 2000);
export const id = Joi.string()
  .max(64)
  .pattern(/^[\w-]+$/);
export const email = trimmed.lowercase().max(254).email({tlds: false});
export const latitude = Joi.number().min(-90).max(90).unsafe();
export const longitude = Joi.number().min(-180).max(180).unsafe();
export const photoUrl = Joi.string().max(400);

function phoneField(short: boolean): Joi.StringSchema {
  return trimmed.max(40).custom(
    (value: string, helpers) =>
      readPhone(value, {short}) ??
      refuseField(helpers, {
        fr: 'Saisissez un numéro français, par exemple 02 61 91 00 01.',
        en: 'Enter a French number, such as 02 61 91 00 01.',
      }),
  );
}

export const phone = phoneField(false);
export const phoneOrShortNumber = phoneField(true);

/** An http(s) address; "www.example.org" gains its scheme. */
export const webAddress = trimmed.max(2000).custom((value: string, helpers) => {
  const address = /^https?:\/\//i.test(value)
    ? value.replace(/^https?/i, scheme => scheme.toLowerCase())
    : `https://${value}`;
  return /^https?:\/\/[^\s/?#:@.]+(?:\.[^\s/?#:@.]+)+(?::\d+)?(?:[/?#]\S*)?$/.test(
    address,
  )
    ? address
    : refuseField(helpers, {
        fr: 'Saisissez une adresse web, par exemple www.exemple.fr.',
        en: 'Enter a web address, such as www.example.org.',
      });
});

export const day = trimmed
  .custom((value: string, helpers) =>
    isDay(value)
      ? value
      : refuseField(helpers, {
          fr: 'Cette date n’existe pas.',
          en: 'This date does not exist.',
        }),
  )
  .description('YYYY-MM-DD');

const INSTANT =
  /^(\d{4}-\d\d-\d\d)T\d\d:\d\d(?::\d\d(?:\.\d+)?)?(?:Z|[+-]\d\d:\d\d)$/;

/** An instant with any offset, turned into UTC so that instants sort as text. */
export const instant = trimmed
  .max(40)
  .custom((value: string, helpers) => {
    // A `+` that was not escaped in a query arrives as a space.
    const typed = value.replace(' ', '+');
    const date = new Date(typed);
    return isDay(INSTANT.exec(typed)?.[1] ?? '') &&
      !Number.isNaN(date.getTime())
      ? date.toISOString()
      : refuseField(helpers, {
          fr: 'Indiquez une date et une heure valides.',
          en: 'Give a valid date and time.',
        });
  })
  .description('ISO 8601 with an offset');

export const cursor = Joi.string().max(800).empty('');
export const scope = Joi.string().valid('village', 'nearby').empty('');
export const pageQuery = Joi.object({cursor});

/** An array whose length is checked first, so that a huge one is refused without being read. */
export function list(item: Joi.Schema, max: number): Joi.ArraySchema {
  return Joi.array()
    .max(max)
    .when(Joi.array().max(max), {then: Joi.array().items(item)});
}

/** `HH:MM`. */
export const timeOfDay = trimmed.pattern(/^(?:[01]\d|2[0-3]):[0-5]\d$/);

/** A rule for an object: the day or instant `last`, when given, is not before `first`. */
export function inOrder(first: string, last: string): Joi.CustomValidator {
  return (value, helpers) =>
    value[first] && value[last] && value[last] < value[first]
      ? refuseField(
          helpers,
          {
            fr: 'La fin ne peut pas précéder le début.',
            en: 'The end cannot be before the start.',
          },
          last,
        )
      : value;
}

/**
 * The body of a PATCH: any of the schema's fields, with no defaults. Rules that
 * span fields are left for the whole record, once the changes are merged in.
 */
export function changesOf<Input>(
  schema: Joi.ObjectSchema<Input>,
): Joi.ObjectSchema<Partial<Input>> {
  const names = Object.keys(schema.describe().keys);
  const fields = names.map(name => [name, schema.extract(name).optional()]);
  return Joi.object(Object.fromEntries(fields)).prefs({noDefaults: true});
}
