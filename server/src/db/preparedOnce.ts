import type {Database, Statement} from 'better-sqlite3';
import type {SqliteDatabase} from 'kysely';
import {LRUCache} from 'lru-cache';

const MAX_SQL_KEPT = 200_000;

/** Kysely prepares each query anew, which takes longer than running a short read. */
export function preparedOnce(database: Database): SqliteDatabase {
  const reads = new LRUCache<string, Statement>({
    maxSize: MAX_SQL_KEPT,
    sizeCalculation: (_statement, sql) => sql.length,
    memoMethod: sql => database.prepare(sql),
  });
  return {
    close: () => database.close(),
    get inTransaction() {
      return database.inTransaction;
    },
    prepare: sql =>
      sql.startsWith('select') ? reads.memo(sql) : database.prepare(sql),
  };
}
