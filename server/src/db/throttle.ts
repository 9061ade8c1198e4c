import {digest} from '../signing';
import type {Db} from './tables';
import {now} from './values';

export interface Allowance {
  key: string;
  limit: number;
  windowMs: number;
}

/** Counts one use, across all processes, and tells whether it was within the allowance. */
export async function spend(
  db: Db,
  {key, limit, windowMs}: Allowance,
): Promise<boolean> {
  const resetsAt = now(windowMs);
  const {count} = await db
    .insertInto('throttles')
    .values({key: digest(key), count: 1, resetsAt})
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet(eb => {
        const whenRunning = eb.case().when('throttles.resetsAt', '>', now());
        return {
          count: whenRunning
            .then(eb('throttles.count', '+', 1))
            .else(1)
            .end(),
          resetsAt: whenRunning
            .then(eb.ref('throttles.resetsAt'))
            .else(resetsAt)
            .end(),
        };
      }),
    )
    .returning('count')
    .executeTakeFirstOrThrow();
  return count <= limit;
}

export async function refund(db: Db, allowances: Allowance[]): Promise<void> {
  await db
    .updateTable('throttles')
    .set(eb => ({count: eb('count', '-', 1)}))
    .where(
      'key',
      'in',
      allowances.map(({key}) => digest(key)),
    )
    .execute();
}

export async function purgeThrottles(db: Db): Promise<void> {
  await db.deleteFrom('throttles').where('resetsAt', '<', now()).execute();
}
