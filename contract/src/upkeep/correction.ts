import type {Instant, Page, PageQuery} from '../api';
import type {Entry, EntryFields} from '../directory/entry';

export const CORRECTIONS_PER_DAY = 10;
export const LONGEST_NOTE = 1000;

export const CORRECTABLE_FIELDS = [
  'name',
  'hours',
  'phone',
  'address',
  'website',
  'email',
  'active',
] as const;

export type CorrectableField = (typeof CORRECTABLE_FIELDS)[number];

/** `active: false` says that the entry no longer exists. */
export type EntryCorrection = Partial<Pick<EntryFields, CorrectableField>>;

export interface CorrectionInput {
  changes: EntryCorrection;
  note: string;
}

/** A resident's suggestion, for as long as it waits for a decision. */
export interface Correction extends CorrectionInput {
  id: string;
  village: string;
  entryId: string;
  entryName: string;
  /** What the entry holds now in the fields of `changes`. */
  current: EntryCorrection;
  authorName: string;
  createdAt: Instant;
}

export interface CorrectionQuery extends PageQuery {
  entryId?: string;
}

export const fieldsOf = (changes: EntryCorrection) =>
  CORRECTABLE_FIELDS.filter(name => changes[name] !== undefined);

export function pickFields(
  source: EntryCorrection,
  names: readonly CorrectableField[],
): EntryCorrection {
  return Object.fromEntries(names.map(name => [name, source[name]]));
}

/** The part of `proposed` that is not already so in `entry`. */
export function differences(
  entry: EntryCorrection,
  proposed: EntryCorrection,
): EntryCorrection {
  const differs = (name: CorrectableField) =>
    (proposed[name] || null) !== (entry[name] || null);
  return pickFields(proposed, fieldsOf(proposed).filter(differs));
}

/** Only the town hall takes an entry out of the directory. */
export const needsOperator = (changes: EntryCorrection) =>
  changes.active === false;

declare module '../api' {
  interface Routes {
    'POST /villages/:slug/entries/:id/confirm-hours': {reply: Entry};
    'POST /villages/:slug/entries/:id/corrections': {
      body: CorrectionInput;
      reply: Correction;
    };
    'GET /villages/:slug/corrections': {
      query: CorrectionQuery;
      reply: Page<Correction>;
    };
    'POST /villages/:slug/corrections/:id/accept': {reply: Entry};
    'DELETE /villages/:slug/corrections/:id': {reply: void};
  }
}
