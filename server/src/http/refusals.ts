import type {ErrorBody} from '@village/contract/api';
import type {Language, Localised} from '@village/contract/language';
import {check, type FieldFaults} from '@village/contract/validation/check';
import type {Schema} from 'joi';

/** A request or command that is turned down, with words for the person who made it. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly text: Localised,
    readonly faults?: FieldFaults,
  ) {
    super(text.en);
  }

  body(language: Language): ErrorBody {
    const fields = Object.entries(this.faults ?? {}).map(([name, text]) => [
      name,
      text[language],
    ]);
    return {
      code: this.code,
      message: this.text[language],
      fields: this.faults && Object.fromEntries(fields),
    };
  }
}

export function notSignedIn(): Refusal {
  return new Refusal(401, 'not_signed_in', {
    fr: 'Connectez-vous pour continuer.',
    en: 'Sign in to continue.',
  });
}

export function forbidden(
  text: Localised = {
    fr: 'Vous n’avez pas le droit de faire cela.',
    en: 'You are not allowed to do that.',
  },
): Refusal {
  return new Refusal(403, 'forbidden', text);
}

export function notFound(
  text: Localised = {
    fr: 'Ce contenu n’existe pas, ou plus.',
    en: 'This does not exist, or no longer does.',
  },
): Refusal {
  return new Refusal(404, 'not_found', text);
}

export function conflict(
  code: string,
  text: Localised,
  field?: string,
): Refusal {
  return new Refusal(409, code, text, field ? {[field]: text} : undefined);
}

export function tooLarge(text: Localised): Refusal {
  return new Refusal(413, 'too_large', text);
}

export function invalid(field: string, text: Localised): Refusal {
  return new Refusal(422, 'invalid', text, {[field]: text});
}

export function tooFast(
  text: Localised = {
    fr: 'Trop de tentatives. Réessayez dans quelques minutes.',
    en: 'Too many attempts. Try again in a few minutes.',
  },
): Refusal {
  return new Refusal(429, 'too_fast', text);
}

export function found<Value>(value: Value | undefined | null): Value {
  if (value === undefined || value === null) {
    throw notFound();
  }
  return value;
}

/** The input as its schema cleans it, or a 422 that names each bad field. */
export function validated<Value>(schema: Schema<Value>, input: unknown): Value {
  const checked = check(schema, input);
  if (!checked.faults) {
    return checked.value;
  }
  const {'': general, ...faults} = checked.faults;
  const text = general ?? {
    fr: 'Certains champs sont à corriger.',
    en: 'Some fields need correcting.',
  };
  throw new Refusal(422, 'invalid', text, faults);
}
