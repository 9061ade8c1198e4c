import type {Instant, Page} from '../api';
import type {Labels} from '../text/labels';

export const MAX_NUMBERS = 300;

/** The usual groups, in the order shown. Any other is shown after them, as typed. */
export const NUMBER_GROUPS = {
  emergency: {fr: 'Urgences', en: 'Emergency'},
  health: {fr: 'Santé', en: 'Health'},
  'town hall': {fr: 'Mairie', en: 'Town hall'},
  utilities: {fr: 'Dépannage et services', en: 'Utilities'},
} satisfies Labels;

export interface NumberInput {
  group: string;
  label: string;
  phone: string;
  note: string | null;
  validFrom: Instant | null;
  validTo: Instant | null;
  /** Within its group. A new number goes last. */
  order?: number;
}

export interface ImportantNumber extends Required<NumberInput> {
  id: string;
  village: string;
}

export type Duty = 'always' | 'current' | 'checkDates';

export function dutyAt(
  {validFrom, validTo}: Pick<ImportantNumber, 'validFrom' | 'validTo'>,
  now: number,
): Duty {
  if (!validFrom && !validTo) {
    return 'always';
  }
  const hasBegun = !validFrom || Date.parse(validFrom) <= now;
  const hasEnded = validTo !== null && Date.parse(validTo) < now;
  return hasBegun && !hasEnded ? 'current' : 'checkDates';
}

/** Charged above the price of a call: 3237, and the 081, 082 and 089 ranges. */
export function isPaidCall(phone: string): boolean {
  return /^(3237$|08[129])/.test(phone);
}

declare module '../api' {
  interface Routes {
    'GET /villages/:slug/numbers': {reply: Page<ImportantNumber>};
    'POST /villages/:slug/numbers': {body: NumberInput; reply: ImportantNumber};
    'GET /villages/:slug/numbers/:id': {reply: ImportantNumber};
    'PATCH /villages/:slug/numbers/:id': {
      body: Partial<NumberInput>;
      reply: ImportantNumber;
    };
    'DELETE /villages/:slug/numbers/:id': {reply: void};
    'PUT /villages/:slug/number-order': {body: {ids: string[]}; reply: void};
    'POST /villages/:slug/national-numbers': {reply: Page<ImportantNumber>};
  }
}
