import {mkdirSync} from 'node:fs';
import {join} from 'node:path';

import {
  Kysely,
  PostgresDialect,
  SqliteAdapter,
  SqliteDialect,
  type Dialect,
} from 'kysely';

import {logFailure} from '../log';
import type {Settings} from '../settings';
import type {Db} from './tables';

async function sqlite(file: string): Promise<Dialect> {
  const {default: Sqlite} = await import('better-sqlite3');
  const database = new Sqlite(file, {timeout: 10_000});
  database.pragma('journal_mode = WAL');
  // With WAL, anything less acknowledges writes that are not on disk yet.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  return new SqliteDialect({database});
}

async function postgres(connectionString: string): Promise<Dialect> {
  const {default: pg} = await import('pg');
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({connectionString, connectionTimeoutMillis: 5000});
  // A dropped connection is replaced on the next query; unheard, it would end the process.
  pool.on('error', error => logFailure('A database connection', error));
  pool.on('connect', client => client.on('error', () => {}));
  return new PostgresDialect({pool});
}

export async function openDatabase({
  databaseUrl,
  dataDir,
}: Settings): Promise<Db> {
  if (databaseUrl) {
    const open = databaseUrl === ':memory:' ? sqlite : postgres;
    return new Kysely({dialect: await open(databaseUrl)});
  }
  mkdirSync(dataDir, {recursive: true, mode: 0o700});
  return new Kysely({dialect: await sqlite(join(dataDir, 'village.db'))});
}

export function isSqlite<Schema>(db: Kysely<Schema>): boolean {
  return db.getExecutor().adapter instanceof SqliteAdapter;
}
