import Joi from 'joi';

import * as field from '../validation/fields';
import type {NewVillage, VillageProfile, VillageQuery} from './village';

/** First segments of addresses that are not a village's. */
const RESERVED = [
  'api',
  'assets',
  'setup',
  'reset-password',
  'invitation',
  'villages',
  'account',
];

const slug = Joi.string()
  .trim()
  .lowercase()
  .max(60)
  .custom((value: string, helpers) =>
    /^[a-z0-9]+(?:-[a-z0-9]+)*$/.test(value) && !RESERVED.includes(value)
      ? value
      : field.refuseField(helpers, {
          fr: 'Choisissez un autre identifiant : des lettres sans accent, des chiffres et des tirets.',
          en: 'Choose another identifier: unaccented letters, digits and hyphens.',
        }),
  );

const insee = Joi.string()
  .trim()
  .uppercase()
  .custom((value: string, helpers) =>
    /^\d[\dAB]\d{3}$/.test(value)
      ? value
      : field.refuseField(helpers, {
          fr: 'Un code INSEE a 5 caractères, par exemple 01001 ou 2A004.',
          en: 'An INSEE code has 5 characters, such as 01001 or 2A004.',
        }),
  );

export const postcode = Joi.string()
  .trim()
  .custom((value: string, helpers) =>
    /^\d{5}$/.test(value)
      ? value
      : field.refuseField(helpers, {
          fr: 'Un code postal a 5 chiffres.',
          en: 'A postcode has 5 digits.',
        }),
  );

const name = field.text(1, 100);

export const newVillageSchema = Joi.object<NewVillage>({
  slug: slug.required(),
  name: name.required(),
  insee: insee.required(),
  lat: field.latitude.required(),
  lng: field.longitude.required(),
  postcode: field.clearable(postcode),
  timezone: Joi.string().trim().max(60),
});

export const villageProfileSchema = Joi.object<Partial<VillageProfile>>({
  name,
  pictureUrl: field.clearable(field.photoUrl),
  welcome: field.text(0, 4000),
  townHallAddress: field.text(0, 300),
  townHallPhone: field.clearable(field.phone),
  townHallEmail: field.clearable(field.email),
  townHallWebsite: field.clearable(field.webAddress),
  townHallHours: field.clearable(field.text(1, 1000)),
});

export const villageQuerySchema = Joi.object<VillageQuery>({
  q: field.text(0, 100),
  cursor: field.cursor,
});
