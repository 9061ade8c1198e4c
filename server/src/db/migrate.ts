import {Migrator, sql} from 'kysely';

import {migrations} from './migrations';
import {isSqlite} from './open';
import type {Db} from './tables';

const HISTORY = 'kysely_migration';

/** A schema is named after its last migration. */
const SCHEMAS = Object.keys(migrations);
export const LATEST_SCHEMA = SCHEMAS.at(-1) as string;

export const isKnownSchema = (schema: string) => SCHEMAS.includes(schema);

/** Undefined for a database that has no tables yet. */
export async function schemaOf(db: Db): Promise<string | undefined> {
  const lookForHistory = isSqlite(db)
    ? sql`select 1 from sqlite_master where name = ${HISTORY}`
    : sql`select 1 where to_regclass(${HISTORY}) is not null`;
  if ((await lookForHistory.execute(db)).rows.length === 0) {
    return undefined;
  }
  const {rows} = await sql<{
    name: string;
  }>`select name from ${sql.table(HISTORY)}`.execute(db);
  const applied = rows.map(row => row.name);
  if (!applied.every(isKnownSchema)) {
    throw new Error(
      'This database was written by a newer release. Upgrade, or restore an earlier backup into an empty database.',
    );
  }
  return SCHEMAS.findLast(name => applied.includes(name));
}

export async function migrate(db: Db, schema = LATEST_SCHEMA): Promise<void> {
  const provider = {getMigrations: async () => migrations};
  // Kysely wraps PostgreSQL's migrations in a transaction, but not SQLite's.
  const onSqlite = (statement: string) =>
    isSqlite(db) && sql.raw(statement).execute(db);
  await onSqlite('begin immediate');
  const {error} = await new Migrator({db, provider}).migrateTo(schema);
  if (error) {
    // The caller closes the connection, which rolls back.
    throw error;
  }
  await onSqlite('commit');
}
