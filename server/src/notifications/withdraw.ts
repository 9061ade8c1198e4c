import type {Target} from '@village/contract/notifications/target';

import type {Db} from '../db/tables';
import {now} from '../db/values';

/** For what is deleted, hidden or resolved: its notifications leave every list and alert nobody more. */
export async function withdrawNotifications(
  db: Db,
  targets: Target | Target[],
): Promise<void> {
  const all = [targets].flat();
  if (all.length > 0) {
    await db.deleteFrom('notifications').where('target', 'in', all).execute();
  }
}

export function markUnreadOf(db: Db, userId: string) {
  return db
    .updateTable('notifications')
    .set({readAt: now(), awaitsMail: 0})
    .where('userId', '=', userId)
    .where('readAt', 'is', null);
}

/** For when the user has seen the target itself: no badge, late alert or e-mail follows. */
export async function markTargetRead(
  db: Db,
  userId: string,
  target: Target,
): Promise<void> {
  await markUnreadOf(db, userId).where('target', '=', target).execute();
}
