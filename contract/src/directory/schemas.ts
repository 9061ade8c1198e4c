import Joi from 'joi';

import * as field from '../validation/fields';
import type {
  Activity,
  Closure,
  EntryInput,
  EntryQuery,
  VolunteerCall,
} from './entry';

const kind = Joi.string().valid('merchant', 'association');
const age = field
  .clearable(Joi.number().integer().min(0).max(120))
  .default(null);
const time = field.clearable(field.timeOfDay).default(null);

export const activitySchema = Joi.object<Activity>({
  name: field.text(2, 80).required(),
  weekday: field.clearable(Joi.number().integer().min(0).max(6)).default(null),
  startTime: time,
  endTime: time,
  place: field.text(0, 200).default(''),
  minAge: age,
  maxAge: age,
  price: field.text(0, 80).default(''),
  trialOffered: Joi.boolean().default(false),
  pausedInSchoolHolidays: Joi.boolean().default(false),
}).custom((activity: Activity, helpers) =>
  (activity.minAge ?? 0) > (activity.maxAge ?? Infinity)
    ? field.refuseField(
        helpers,
        {
          fr: 'L’âge maximum est inférieur à l’âge minimum.',
          en: 'The oldest age is below the youngest.',
        },
        'maxAge',
      )
    : activity,
);

export const volunteerCallSchema = Joi.object<VolunteerCall, true>({
  text: field.text(3, 500).required(),
  until: field.day.required(),
});

export const closureSchema = Joi.object<Closure, true>({
  from: field.day.required(),
  until: field.day.required(),
}).custom(field.inOrder('from', 'until'));

const rna = Joi.string()
  .trim()
  .uppercase()
  .custom((value: string, helpers) =>
    /^W[\dA-Z]{9}$/.test(value)
      ? value
      : field.refuseField(helpers, {
          fr: 'Un numéro RNA est un W suivi de 9 caractères.',
          en: 'An RNA number is a W and 9 characters.',
        }),
  );

/** Each field's own rule, for whatever checks one value at a time. */
export const entryFields = {
  kind,
  name: field.text(1, 250),
  category: field.text(1, 120),
  trade: field.clearable(field.text(1, 120)),
  description: field.optionalText(4000),
  address: field.optionalText(300),
  lat: field.clearable(field.latitude),
  lng: field.clearable(field.longitude),
  phone: field.clearable(field.phoneOrShortNumber),
  email: field.clearable(field.email),
  website: field.clearable(field.webAddress),
  socialLinks: field.list(field.webAddress, 8),
  hours: field.clearable(field.text(1, 1000)),
  closure: closureSchema.allow(null),
  logoUrl: field.clearable(field.photoUrl),
  active: Joi.boolean(),
  dropOffPoint: Joi.boolean(),
  howToJoin: field.optionalText(1000),
  yearlyFee: field.optionalText(120),
  rna: field.clearable(rna),
  activities: field.list(activitySchema, 60),
  volunteerCalls: field.list(volunteerCallSchema, 10),
} satisfies Record<keyof EntryInput, Joi.Schema>;

export const entryChangesSchema = Joi.object<Partial<EntryInput>>(entryFields);

export const entrySchema = Joi.object<EntryInput>(entryFields).fork(
  ['kind', 'name', 'category'],
  rule => rule.required(),
);

export const entryQuerySchema = Joi.object<EntryQuery>({
  kind: kind.empty(''),
  q: field.text(0, 200),
  openAt: field.instant.empty(''),
  scope: field.scope,
});
