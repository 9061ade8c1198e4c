import Joi from 'joi';

import * as field from '../validation/fields';
import {postcode} from '../villages/schemas';
import type {Exclusion, NetworkQuery, OutsideVillageInput} from './network';

const link = field.clearable(field.webAddress).default(null);

export const outsideVillageSchema = Joi.object<OutsideVillageInput>({
  name: field.text(1, 100).required(),
  postcode: field.clearable(postcode).default(null),
  lat: field.latitude.required(),
  lng: field.longitude.required(),
  website: link,
  androidUrl: link,
  iosUrl: link,
}).custom((village: OutsideVillageInput, helpers) =>
  village.website || village.androidUrl || village.iosUrl
    ? village
    : field.refuseField(
        helpers,
        {
          fr: 'Indiquez au moins un lien : son site ou son application.',
          en: 'Give at least one link: its site or its app.',
        },
        'website',
      ),
);

export const exclusionSchema = Joi.object<Omit<Exclusion, 'title'>>({
  village: field.id.required(),
  target: Joi.string()
    .max(80)
    .pattern(/^(entry|event|lostfound):[\w-]+$/)
    .required(),
});

export const networkQuerySchema = Joi.object<NetworkQuery>({
  q: field.text(0, 100),
  cursor: field.cursor.pattern(/^\d{1,6}$/),
});
