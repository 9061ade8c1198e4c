import {
  CORRECTABLE_FIELDS,
  fieldsOf,
  pickFields,
  type Correction,
  type EntryCorrection,
} from '@village/contract/upkeep/correction';
import type {InferResult} from 'kysely';

import type {Db} from '../db/tables';
import {liveEntries} from '../entries/store';

function waiting(db: Db, village: string) {
  return liveEntries(db, village).innerJoin(
    'corrections',
    'corrections.entryId',
    'entries.id',
  );
}

/** Each with its author's name and what its entry holds now. */
export function waitingCorrections(db: Db, village: string) {
  return waiting(db, village)
    .innerJoin('users', 'users.id', 'corrections.authorId')
    .selectAll('corrections')
    .select('users.displayName as authorName')
    .select(CORRECTABLE_FIELDS.map(name => `entries.${name}` as const));
}

type WaitingRow = InferResult<ReturnType<typeof waitingCorrections>>[number];

export function toCorrection(row: WaitingRow): Correction {
  const {id, village, entryId, note, authorName, createdAt} = row;
  const changes: EntryCorrection = JSON.parse(row.changes);
  return {
    id,
    village,
    entryId,
    entryName: row.name,
    changes,
    current: pickFields({...row, active: row.active === 1}, fieldsOf(changes)),
    note,
    authorName,
    createdAt,
  };
}

export async function countCorrections(
  db: Db,
  village: string,
): Promise<number> {
  const {count} = await waiting(db, village)
    .select(eb => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}
