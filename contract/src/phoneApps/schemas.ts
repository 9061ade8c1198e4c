import Joi from 'joi';

import type {PhoneApp} from './phoneApp';

/** Values end up in Gradle, Xcode and XML files, so each has a narrow shape. */
const shaped = (pattern: RegExp, expected: string) =>
  Joi.string()
    .trim()
    .max(300)
    .pattern(pattern)
    .messages({'string.pattern.base': `{{#label}} must be ${expected}`});

const optional = (schema: Joi.StringSchema) =>
  schema.empty(['', null]).default(null);

const phoneAppSchema = Joi.object<PhoneApp>({
  name: shaped(
    /^[\p{L}\d][\p{L}\d '’.-]{0,29}$/u,
    'up to 30 letters, digits, spaces, apostrophes, dots and hyphens',
  )
    .normalize('NFC')
    .required(),
  appId: shaped(
    /^[a-z][a-z\d]*(?:\.[a-z][a-z\d]*)+$/,
    'lower-case words joined by dots, such as fr.valmoulin.app',
  ).required(),
  server: shaped(
    /^(?:https:\/\/[a-z\d.-]+|http:\/\/localhost)(?::\d+)?$/,
    'an https address with no path, such as https://village.example.org',
  )
    .lowercase()
    .replace(/\/$/, '')
    .required(),
  homeVillage: optional(
    shaped(/^[a-z\d]+(?:-[a-z\d]+)*$/, 'a village’s identifier'),
  ),
  icon: optional(Joi.string()),
  sentryDsn: optional(Joi.string().uri({scheme: 'https'})),
  androidMapsKey: optional(shaped(/^[\w-]+$/, 'a Google Maps key')),
  androidFingerprints: Joi.array()
    .items(
      shaped(
        /^[\dA-F]{2}(?::[\dA-F]{2}){31}$/,
        '32 hexadecimal pairs joined by colons',
      ).uppercase(),
    )
    .max(10)
    .default([]),
  appleTeamId: optional(shaped(/^[A-Z\d]{10}$/, '10 capitals and digits')),
});

/** Throws an error that names the first wrong or unknown setting. */
export function readPhoneApp(json: string): PhoneApp {
  const {value, error} = phoneAppSchema.validate(JSON.parse(json.trim()));
  if (error) {
    throw new Error(error.message);
  }
  return value;
}
