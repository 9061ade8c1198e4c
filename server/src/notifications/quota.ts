import {
  PUSHES_PER_WEEK,
  type PushQuota,
} from '@village/contract/notifications/notification';
import {DAY_MS} from '@village/contract/time/days';

import type {Caller} from '../accounts/caller';
import type {Db, Trx} from '../db/tables';
import {newId, now} from '../db/values';
import {lockUser} from '../db/write';

export const QUOTA_WINDOW_MS = 7 * DAY_MS;

type Sender = Pick<Caller, 'id' | 'isOperator'>;

export async function pushQuotaOf(db: Db, sender: Sender): Promise<PushQuota> {
  if (sender.isOperator) {
    return {remaining: null, nextAt: null};
  }
  const spent = await db
    .selectFrom('spentPushes')
    .select('createdAt')
    .where('userId', '=', sender.id)
    .where('createdAt', '>', now(-QUOTA_WINDOW_MS))
    .orderBy('createdAt')
    .execute();
  const [oldest] = spent;
  return {
    remaining: Math.max(0, PUSHES_PER_WEEK - spent.length),
    nextAt: oldest
      ? new Date(Date.parse(oldest.createdAt) + QUOTA_WINDOW_MS).toISOString()
      : null,
  };
}

/** Uses one of the sender's pushes, or says that none is left. */
export async function spendPush(trx: Trx, sender: Sender): Promise<boolean> {
  if (sender.isOperator) {
    return true;
  }
  await lockUser(trx, sender.id);
  if ((await pushQuotaOf(trx, sender)).remaining === 0) {
    return false;
  }
  await trx
    .insertInto('spentPushes')
    .values({id: newId(), userId: sender.id, createdAt: now()})
    .execute();
  return true;
}
