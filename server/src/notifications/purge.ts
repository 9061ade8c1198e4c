import {DAY_MS} from '@village/contract/time/days';

import type {Db, Trx} from '../db/tables';
import {now} from '../db/values';
import {QUOTA_WINDOW_MS} from './quota';

export const NOTIFICATION_LIFE_MS = 60 * DAY_MS;
export const DEVICE_LIFE_MS = 180 * DAY_MS;
const KEY_LIFE_MS = 365 * DAY_MS;

export async function purgeNotifications(db: Db): Promise<void> {
  const outdated = [
    ['notifications', 'createdAt', NOTIFICATION_LIFE_MS],
    ['devices', 'updatedAt', DEVICE_LIFE_MS],
    ['notificationKeys', 'createdAt', KEY_LIFE_MS],
    ['spentPushes', 'createdAt', QUOTA_WINDOW_MS],
  ] as const;
  for (const [table, column, lifeMs] of outdated) {
    await db.deleteFrom(table).where(column, '<', now(-lifeMs)).execute();
  }
}

export async function forgetDevicesOf(trx: Trx, userId: string): Promise<void> {
  const sessions = trx
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId);
  await trx.deleteFrom('devices').where('sessionId', 'in', sessions).execute();
}
