import type {Instant} from '@village/contract/api';
import type {Entry} from '@village/contract/directory/entry';

import type {Flag} from '../db/tables';

export const JSON_COLUMNS = [
  'socialLinks',
  'schedule',
  'closure',
  'activities',
  'volunteerCalls',
] as const;
export const FLAG_COLUMNS = ['active', 'dropOffPoint', 'dissolved'] as const;

type JsonColumn = (typeof JSON_COLUMNS)[number];
type FlagColumn = (typeof FLAG_COLUMNS)[number];

export interface EntryRow
  extends
    Omit<Entry, JsonColumn | FlagColumn>,
    Record<JsonColumn, string>,
    Record<FlagColumn, Flag> {
  createdAt: Instant;
  deletedAt: Instant | null;
}

declare module '../db/tables' {
  interface Tables {
    entries: EntryRow;
  }
}
