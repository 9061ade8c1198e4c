import type {Instant} from '@village/contract/api';
import type {Kysely, Transaction} from 'kysely';

/** SQLite has no booleans, so both databases hold 0 or 1. */
export type Flag = 0 | 1;

export const flag = (value: boolean): Flag => (value ? 1 : 0);

/** Every table. Each feature adds its own in its `tables.ts`. */
export interface Tables {
  secrets: {name: string; value: string};
  throttles: {key: string; count: number; resetsAt: Instant};
  jobRuns: {name: string; startedAt: Instant};
}

export type Db = Kysely<Tables>;
export type Trx = Transaction<Tables>;
