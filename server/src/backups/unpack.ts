import {sql} from 'kysely';

import {migrate} from '../db/migrate';
import type {Db} from '../db/tables';
import {
  UnusableBackup,
  linesOf,
  readHeaderLine,
  readRowLine,
  type Header,
} from './format';
import {emptyAll, insertAll, tablesOf} from './rows';

const DAMAGE = /^(Z_|SQLITE_(ERROR|CONSTRAINT|MISMATCH))/;

function explained(error: NodeJS.ErrnoException): Error {
  const isDamage = error.code
    ? DAMAGE.test(error.code)
    : !(error instanceof UnusableBackup);
  return isDamage
    ? new UnusableBackup(
        'This file is not a whole village backup: it is truncated, damaged or of another kind.',
      )
    : error;
}

async function* rowsIn(lines: AsyncIterable<string>) {
  for await (const line of lines) {
    yield readRowLine(line);
  }
}

async function load(file: string, scratch: Db): Promise<Header> {
  const lines = linesOf(file);
  const header = readHeaderLine((await lines.next()).value);
  await migrate(scratch, header.schema);
  await scratch.transaction().execute(async trx => {
    await emptyAll(trx, await tablesOf(trx));
    await insertAll(trx, rowsIn(lines));
  });
  return header;
}

/** Fills an empty SQLite database from a backup, which proves it whole, and brings it to today's schema. */
export async function unpack(file: string, scratch: Db): Promise<Header> {
  await sql`pragma journal_mode = memory`.execute(scratch);
  await sql`pragma synchronous = off`.execute(scratch);
  const header = await load(file, scratch).catch(error => {
    throw explained(error);
  });
  await migrate(scratch);
  return header;
}
