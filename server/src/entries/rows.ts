import type {Entry, EntryFields} from '@village/contract/directory/entry';
import {readHours} from '@village/contract/hours/readHours';
import {LRUCache} from 'lru-cache';

import {flag} from '../db/tables';
import {newId, now} from '../db/values';
import {FLAG_COLUMNS, JSON_COLUMNS, type EntryRow} from './tables';

export type EntryChanges = Partial<
  EntryFields & Pick<Entry, 'credit' | 'dissolved' | 'hoursConfirmedAt'>
>;

export type NewEntry = EntryChanges &
  Pick<EntryFields, 'kind' | 'name' | 'category'>;

const BLANK: Required<Omit<EntryChanges, 'kind' | 'name' | 'category'>> = {
  trade: null,
  description: '',
  address: '',
  lat: null,
  lng: null,
  phone: null,
  email: null,
  website: null,
  socialLinks: [],
  hours: null,
  hoursConfirmedAt: null,
  closure: null,
  logoUrl: null,
  active: true,
  dropOffPoint: false,
  howToJoin: '',
  yearlyFee: '',
  rna: null,
  activities: [],
  volunteerCalls: [],
  credit: null,
  dissolved: false,
};

export function toEntry(row: EntryRow): Entry {
  const {createdAt, deletedAt, ...columns} = row;
  return {
    ...columns,
    socialLinks: JSON.parse(row.socialLinks),
    schedule: JSON.parse(row.schedule),
    closure: JSON.parse(row.closure),
    activities: JSON.parse(row.activities),
    volunteerCalls: JSON.parse(row.volunteerCalls),
    active: row.active === 1,
    dropOffPoint: row.dropOffPoint === 1,
    dissolved: row.dissolved === 1,
  };
}

/** An import brings the same hours many times over. */
const schedules = new LRUCache<string, Pick<Entry, 'schedule'>>({
  max: 1000,
  memoMethod: hours => ({schedule: readHours(hours)}),
});

/** The columns that hold these changes. New hours bring their schedule with them. */
export function toColumns(changes: EntryChanges): Partial<EntryRow> {
  const {hours} = changes;
  const schedule =
    hours === undefined ? undefined : hours && schedules.memo(hours).schedule;
  const values = {...changes, schedule, updatedAt: now()};
  const columns: Record<string, unknown> = {...values};
  for (const name of JSON_COLUMNS) {
    columns[name] = JSON.stringify(values[name]);
  }
  for (const name of FLAG_COLUMNS) {
    const value = values[name];
    columns[name] = value === undefined ? undefined : flag(value);
  }
  return Object.fromEntries(
    Object.entries(columns).filter(([, value]) => value !== undefined),
  );
}

const BLANK_COLUMNS = toColumns(BLANK);

export function newEntryRow(village: string, entry: NewEntry): EntryRow {
  const identity = {id: newId(), village, createdAt: now(), deletedAt: null};
  return {...BLANK_COLUMNS, ...toColumns(entry), ...identity} as EntryRow;
}
