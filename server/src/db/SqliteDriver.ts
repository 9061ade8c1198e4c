import {setTimeout as sleep} from 'node:timers/promises';

import type {Database} from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteDriver as PlainDriver,
  type DatabaseConnection,
  type Driver,
  type QueryResult,
} from 'kysely';

import {preparedOnce} from './preparedOnce';

export const PATIENCE_MS = 10_000;
const PAUSE_MS = 5;

const isBusy = (error: unknown) =>
  (error as {code?: string}).code?.startsWith('SQLITE_BUSY');

/** One caller's use of the process's only connection, which it keeps from its first statement on. */
class Turn implements DatabaseConnection {
  private held?: DatabaseConnection;

  constructor(private readonly driver: PlainDriver) {}

  executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    return this.held ? this.held.executeQuery(query) : this.openWith(query);
  }

  async *streamQuery<Row>(query: CompiledQuery) {
    this.held ??= await this.driver.acquireConnection();
    yield* this.held.streamQuery<Row>(query);
  }

  async end(): Promise<void> {
    if (this.held) {
      this.held = undefined;
      await this.driver.releaseConnection();
    }
  }

  private async openWith<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    const deadline = performance.now() + PATIENCE_MS;
    for (;;) {
      this.held = await this.driver.acquireConnection();
      try {
        return await this.held.executeQuery(query);
      } catch (error) {
        if (!isBusy(error) || performance.now() > deadline) {
          throw error;
        }
      }
      await this.end();
      await sleep(PAUSE_MS);
    }
  }
}

/**
 * SQLite waits for another process's write by blocking the thread. This driver
 * waits on a timer instead, and lets readers use the connection meanwhile.
 */
export class SqliteDriver implements Driver {
  private readonly plain: PlainDriver;

  constructor(private readonly database: Database) {
    database.pragma('busy_timeout = 0');
    this.plain = new PlainDriver({database: preparedOnce(database)});
  }

  init(): Promise<void> {
    return this.plain.init();
  }

  async acquireConnection(): Promise<Turn> {
    return new Turn(this.plain);
  }

  async beginTransaction(turn: Turn): Promise<void> {
    // Takes the write lock now: SQLite cannot wait for it once a transaction has read.
    await turn.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  commitTransaction(turn: Turn): Promise<void> {
    return this.plain.commitTransaction(turn);
  }

  async rollbackTransaction(turn: Turn): Promise<void> {
    // On a full disk SQLite has already rolled back, and a second try would hide the cause.
    if (this.database.inTransaction) {
      await this.plain.rollbackTransaction(turn);
    }
  }

  releaseConnection(turn: Turn): Promise<void> {
    return turn.end();
  }

  destroy(): Promise<void> {
    return this.plain.destroy();
  }
}
