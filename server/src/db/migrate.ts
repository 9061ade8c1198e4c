import {Migrator, sql} from 'kysely';

import {migrations} from './migrations';
import {isSqlite} from './open';
import type {Db} from './tables';

export async function migrate(db: Db): Promise<void> {
  const provider = {getMigrations: async () => migrations};
  // Kysely wraps PostgreSQL's migrations in a transaction, but not SQLite's.
  const onSqlite = (statement: string) =>
    isSqlite(db) && sql.raw(statement).execute(db);
  await onSqlite('begin immediate');
  const {error} = await new Migrator({db, provider}).migrateToLatest();
  if (error) {
    // The caller closes the connection, which rolls back.
    throw error;
  }
  await onSqlite('commit');
}
