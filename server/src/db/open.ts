import {mkdirSync} from 'node:fs';
import {join} from 'node:path';

import {Kysely, PostgresDialect, SqliteAdapter, SqliteDialect} from 'kysely';

import {logFailure} from '../log';
import type {Settings} from '../settings';
import {PATIENCE_MS, SqliteDriver} from './SqliteDriver';
import type {Db} from './tables';

export const IN_MEMORY = ':memory:';
const MAX_IDLE_LOG_BYTES = 16 * 1024 * 1024;

export async function openSqlite(file: string): Promise<Db> {
  const {default: Sqlite} = await import('better-sqlite3');
  const database = new Sqlite(file, {timeout: PATIENCE_MS});
  database.pragma('journal_mode = WAL');
  // With WAL, anything less acknowledges writes that are not on disk yet.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Or the log would keep for ever the size that a restore gave it.
  database.pragma(`journal_size_limit = ${MAX_IDLE_LOG_BYTES}`);
  const dialect = new SqliteDialect({database});
  dialect.createDriver = () => new SqliteDriver(database);
  return new Kysely({dialect});
}

async function openPostgres(connectionString: string): Promise<Db> {
  const {default: pg} = await import('pg');
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
  });
  // A dropped connection is replaced on the next query; unheard, it would end the process.
  pool.on('error', error => logFailure('A database connection', error));
  pool.on('connect', client => client.on('error', () => {}));
  return new Kysely({dialect: new PostgresDialect({pool})});
}

export async function openDatabase({
  databaseUrl,
  dataDir,
}: Settings): Promise<Db> {
  if (databaseUrl) {
    return (databaseUrl === IN_MEMORY ? openSqlite : openPostgres)(databaseUrl);
  }
  mkdirSync(dataDir, {recursive: true, mode: 0o700});
  return openSqlite(join(dataDir, 'village.db'));
}

export function isSqlite(db: Pick<Db, 'getExecutor'>): boolean {
  return db.getExecutor().adapter instanceof SqliteAdapter;
}
