import {
  MAX_ENTRIES_PER_VILLAGE,
  type Entry,
} from '@village/contract/directory/entry';

import type {Db, Trx} from '../db/tables';
import {conflict, found} from '../http/refusals';
import {toColumns, toEntry, type EntryChanges} from './rows';
import type {EntryRow} from './tables';

/** Keeps a statement under both databases' limit on parameters. */
const ROWS_PER_INSERT = 250;

/** A village's entries that are not deleted, inactive ones included. */
export function liveEntries(db: Db, village: string) {
  return db
    .selectFrom('entries')
    .where('entries.village', '=', village)
    .where('entries.deletedAt', 'is', null);
}

/** The entries that the public sees. */
export function listedEntries(db: Db, village: string) {
  return liveEntries(db, village).where('entries.active', '=', 1);
}

export async function findEntry(
  db: Db,
  village: string,
  id: string,
): Promise<Entry | undefined> {
  const row = await liveEntries(db, village)
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return row && toEntry(row);
}

export async function requireEntry(
  db: Db,
  village: string,
  id: string,
): Promise<Entry> {
  return found(await findEntry(db, village, id));
}

export async function ensureRoomFor(
  db: Db,
  village: string,
  added: number,
): Promise<void> {
  const {count} = await liveEntries(db, village)
    .select(eb => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  if (count + added > MAX_ENTRIES_PER_VILLAGE) {
    throw conflict('directory_full', {
      fr: `Un annuaire compte au plus ${MAX_ENTRIES_PER_VILLAGE} fiches.`,
      en: `A directory holds at most ${MAX_ENTRIES_PER_VILLAGE} entries.`,
    });
  }
}

export async function insertEntries(
  trx: Trx,
  village: string,
  rows: EntryRow[],
): Promise<void> {
  await ensureRoomFor(trx, village, rows.length);
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    await trx
      .insertInto('entries')
      .values(rows.slice(start, start + ROWS_PER_INSERT))
      .execute();
  }
}

export async function updateEntry(
  trx: Trx,
  id: string,
  changes: EntryChanges,
): Promise<Entry> {
  const row = await trx
    .updateTable('entries')
    .set(toColumns(changes))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return toEntry(row);
}
