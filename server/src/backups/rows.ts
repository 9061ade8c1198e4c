import {sql, type Kysely} from 'kysely';

import {isSqlite} from '../db/open';
import type {Db} from '../db/tables';

export type Row = Record<string, unknown>;

/** Few enough for photos to fit in memory, and for a statement's limit on parameters. */
const BATCH = 32;

/** Backups handle every table alike, of today's schema or an earlier one. */
const untyped = (db: Db) => db as unknown as Kysely<Record<string, Row>>;

/** A SQLite database's tables, each after those that it refers to. */
export async function tablesOf(sqlite: Db): Promise<string[]> {
  const {rows} = await sql<{name: string; parent: string | null}>`
    select own.name, reference."table" as parent
    from sqlite_master own left join pragma_foreign_key_list(own.name) reference
    where own.type = 'table' and own.name not like 'kysely%' and own.name not like 'sqlite%'
  `.execute(sqlite);
  const ordered = new Set<string>();
  const place = (table: string) => {
    for (const {name, parent} of rows) {
      if (
        name === table &&
        parent &&
        parent !== table &&
        !ordered.has(parent)
      ) {
        place(parent);
      }
    }
    ordered.add(table);
  };
  rows.forEach(({name}) => place(name));
  return [...ordered];
}

/** On PostgreSQL, `db` must be inside a transaction. */
async function* rowsOf(db: Db, table: string): AsyncGenerator<Row> {
  const all = untyped(db).selectFrom(table).selectAll();
  if (isSqlite(db)) {
    yield* all.stream();
    return;
  }
  await sql`declare backup no scroll cursor for ${all}`.execute(db);
  const fetchBatch = sql<Row>`fetch ${sql.lit(BATCH)} from backup`;
  let rows: Row[];
  do {
    ({rows} = await fetchBatch.execute(db));
    yield* rows;
  } while (rows.length === BATCH);
  await sql`close backup`.execute(db);
}

export async function insertAll(
  db: Db,
  rows: AsyncIterable<[table: string, row: Row]>,
): Promise<void> {
  let batch = {table: '', rows: [] as Row[]};
  const flush = () =>
    batch.rows.length > 0 &&
    untyped(db).insertInto(batch.table).values(batch.rows).execute();
  for await (const [table, row] of rows) {
    if (table !== batch.table || batch.rows.length === BATCH) {
      await flush();
      batch = {table, rows: []};
    }
    batch.rows.push(row);
  }
  await flush();
}

export async function* rowsOfAll(
  db: Db,
  tables: string[],
): AsyncGenerator<[table: string, row: Row]> {
  for (const table of tables) {
    for await (const row of rowsOf(db, table)) {
      yield [table, row];
    }
  }
}

export async function emptyAll(db: Db, tables: string[]): Promise<void> {
  for (const table of tables.toReversed()) {
    await untyped(db).deleteFrom(table).execute();
  }
}
