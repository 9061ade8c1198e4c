import type {Instant} from '@village/contract/api';
import {DAY_MS} from '@village/contract/time/days';

import type {Context} from '../context';
import {IN_MEMORY} from '../db/open';
import type {Db} from '../db/tables';
import {now} from '../db/values';
import {hasVillages} from '../villages/store';
import {keepBackup} from './rotation';

/** Kept in the database, since the file may be on another process's disk. */
const LAST_SUCCESS = 'last whole backup';

export async function lastBackupAt(db: Db): Promise<Instant | null> {
  const run = await db
    .selectFrom('jobRuns')
    .select('startedAt')
    .where('name', '=', LAST_SUCCESS)
    .executeTakeFirst();
  return run?.startedAt ?? null;
}

export async function backUpIfDue({db, settings}: Context): Promise<void> {
  const last = await lastBackupAt(db);
  const isDue = !last || last <= now(-DAY_MS);
  if (
    !isDue ||
    settings.databaseUrl === IN_MEMORY ||
    !(await hasVillages(db))
  ) {
    return;
  }
  const startedAt = now();
  await keepBackup(settings, 'daily');
  await db
    .insertInto('jobRuns')
    .values({name: LAST_SUCCESS, startedAt})
    .onConflict(conflict => conflict.column('name').doUpdateSet({startedAt}))
    .execute();
}
