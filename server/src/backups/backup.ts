import {pipeline} from 'node:stream/promises';
import {constants, createGzip} from 'node:zlib';

import {sql} from 'kysely';

import {migrate, schemaOf} from '../db/migrate';
import {IN_MEMORY, isSqlite, openDatabase, openSqlite} from '../db/open';
import type {Db} from '../db/tables';
import type {Settings} from '../settings';
import {headerLine, rowLine} from './format';
import {rowsOfAll, tablesOf} from './rows';
import {writeAtomically} from './writeAtomically';

/** Each trip to the compressing thread costs more than a row does. */
const CHUNK_LENGTH = 64 * 1024;

/** Learnt from the migrations, so a host's own tables in the same database stay out. */
async function tablesOfSchema(schema: string): Promise<string[]> {
  const model = await openSqlite(IN_MEMORY);
  try {
    await migrate(model, schema);
    return await tablesOf(model);
  } finally {
    await model.destroy();
  }
}

async function* snapshot(connection: Db): AsyncGenerator<string> {
  const begin = isSqlite(connection)
    ? sql`begin`
    : sql`begin isolation level repeatable read read only`;
  await begin.execute(connection);
  const schema = await schemaOf(connection);
  if (!schema) {
    throw new Error(
      'There is no data to back up. Check DATA_DIR and DATABASE_URL.',
    );
  }
  const tables = await tablesOfSchema(schema);
  let chunk = headerLine(schema);
  for await (const [table, row] of rowsOfAll(connection, tables)) {
    chunk += rowLine(table, row);
    if (chunk.length >= CHUNK_LENGTH) {
      yield chunk;
      chunk = '';
    }
  }
  yield chunk;
}

/** Writes the database as it is at one instant. A connection of its own keeps nobody waiting. */
export async function writeBackup(
  settings: Settings,
  file: string,
): Promise<void> {
  const db = await openDatabase(settings);
  try {
    await writeAtomically(file, output =>
      db.connection().execute(async connection => {
        const text = snapshot(connection);
        const gzip = createGzip({level: constants.Z_BEST_SPEED});
        // SQLite cannot close while a table is half read.
        await pipeline(text, gzip, output).finally(() =>
          text.return(undefined),
        );
      }),
    );
  } finally {
    await db.destroy();
  }
}
