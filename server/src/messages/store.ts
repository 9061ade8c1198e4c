import type {Message} from '@village/contract/messages/conversation';
import type {Target} from '@village/contract/notifications/target';

import type {Db} from '../db/tables';
import {found} from '../http/refusals';
import type {ConversationRow, MessageRow} from './tables';

export const conversationTarget = (id: string): Target => `conversation:${id}`;

export function otherIdOf(
  {ownerId, starterId}: ConversationRow,
  userId: string,
): string {
  return ownerId === userId ? starterId : ownerId;
}

export function conversationsOf(db: Db, userId: string) {
  return db
    .selectFrom('conversations')
    .selectAll()
    .where(eb => eb.or({ownerId: userId, starterId: userId}));
}

/** To anyone but its two people, a conversation does not exist. */
export async function requireConversation(
  db: Db,
  userId: string,
  id: string,
): Promise<ConversationRow> {
  return found(
    await conversationsOf(db, userId).where('id', '=', id).executeTakeFirst(),
  );
}

export function unreadMessages(db: Db, userId: string) {
  return db
    .selectFrom('messages')
    .where('toId', '=', userId)
    .where('unread', '=', 1);
}

export function toMessage(
  {itemType, itemId}: ConversationRow,
  {id, conversationId, fromId, toId, body, hidden, createdAt}: MessageRow,
  viewerId: string,
): Message {
  return {
    id,
    conversationId,
    itemType,
    itemId,
    fromId,
    toId,
    body: hidden && fromId !== viewerId ? '' : body,
    hidden: hidden === 1,
    createdAt,
  };
}
