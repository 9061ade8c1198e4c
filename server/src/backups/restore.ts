import {rm} from 'node:fs/promises';
import {join} from 'node:path';

import type {Instant} from '@village/contract/api';
import {sql} from 'kysely';

import type {Context} from '../context';
import {isSqlite, openSqlite} from '../db/open';
import type {Db, Trx} from '../db/tables';
import {newId} from '../db/values';
import {transact} from '../db/write';
import {hasVillages} from '../villages/store';
import {backupFolder, keepBackup} from './rotation';
import {emptyAll, insertAll, rowsOfAll, tablesOf} from './rows';
import {unpack} from './unpack';
import {UNFINISHED} from './writeAtomically';

interface Restored {
  /** When the backup was made. */
  createdAt: Instant;
  /** The backup of what it replaced. */
  former?: string;
}

async function holdsData(db: Db): Promise<boolean> {
  const user = await db
    .selectFrom('users')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  return user !== undefined || hasVillages(db);
}

async function highestRevision(db: Db): Promise<number> {
  const {highest} = await db
    .selectFrom('villages')
    .select(eb => eb.fn.max<number | null>('revision').as('highest'))
    .executeTakeFirstOrThrow();
  return highest ?? 0;
}

/** Readers carry on with the former data until the commit. SQLite's transaction already does this. */
async function holdWriters(trx: Trx, tables: string[]): Promise<void> {
  if (!isSqlite(trx)) {
    const all = sql.join(tables.map(table => sql.table(table)));
    await sql`lock table ${all} in exclusive mode`.execute(trx);
  }
}

async function replaceData(
  {db, settings}: Context,
  source: Db,
  overwrite: boolean,
): Promise<string | undefined> {
  const tables = await tablesOf(source);
  return transact(db, async trx => {
    await holdWriters(trx, tables);
    const isInUse = await holdsData(trx);
    if (isInUse && !overwrite) {
      throw new Error(
        'This site already holds data. Add --force to replace it; it is backed up first.',
      );
    }
    const former = isInUse
      ? await keepBackup(settings, 'before-restore')
      : undefined;
    // Past any that a running server has cached.
    const revision = Math.max(Date.now(), await highestRevision(trx)) + 1;
    await emptyAll(trx, tables);
    await insertAll(trx, rowsOfAll(source, tables));
    await trx.updateTable('villages').set({revision}).execute();
    return former;
  });
}

/** Replaces all of the site's data with a backup's, or changes nothing. */
export async function restoreBackup(
  context: Context,
  file: string,
  {overwrite = false} = {},
): Promise<Restored> {
  // Not the system's temporary folder, which is often small and in memory.
  const folder = await backupFolder(context.settings);
  const unpacked = join(folder, `restore.${newId()}${UNFINISHED}`);
  const scratch = await openSqlite(unpacked);
  try {
    const {createdAt} = await unpack(file, scratch);
    return {createdAt, former: await replaceData(context, scratch, overwrite)};
  } finally {
    await scratch.destroy();
    await rm(unpacked, {force: true});
  }
}
