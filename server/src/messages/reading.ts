import type {Instant} from '@village/contract/api';

import type {Db, Trx} from '../db/tables';
import {markTargetRead} from '../notifications/withdraw';
import {lockConversation} from './sending';
import {conversationTarget, unreadMessages} from './store';

export async function countUnread(
  db: Db,
  userId: string,
  conversationId?: string,
): Promise<number> {
  const all = unreadMessages(db, userId).select(eb =>
    eb.fn.countAll().as('count'),
  );
  const counted = conversationId
    ? all.where('conversationId', '=', conversationId)
    : all;
  return Number((await counted.executeTakeFirstOrThrow()).count);
}

/** A message that came after `upTo` has not been seen, so it and its notification stay unread. */
export async function markRead(
  trx: Trx,
  userId: string,
  conversationId: string,
  upTo: Instant,
): Promise<void> {
  await lockConversation(trx, conversationId);
  await trx
    .updateTable('messages')
    .set({unread: 0})
    .where(eb => eb.and({conversationId, toId: userId, unread: 1}))
    .where('createdAt', '<=', upTo)
    .execute();
  if ((await countUnread(trx, userId, conversationId)) === 0) {
    await markTargetRead(trx, userId, conversationTarget(conversationId));
  }
}
