import {flag} from '../db/tables';
import type {ItemKind} from '../items';
import {conversationTarget} from './store';

/** One message as moderation sees it, with nothing of the rest of its conversation. */
export const messageItem: ItemKind = {
  async find(db, village, id) {
    const row = await db
      .selectFrom('messages')
      .innerJoin('conversations', 'conversations.id', 'messages.conversationId')
      .selectAll('messages')
      .where('messages.id', '=', id)
      .where('conversations.village', '=', village)
      .executeTakeFirst();
    return (
      row && {
        id,
        village,
        title: '',
        text: row.body,
        photos: [],
        ownerId: row.fromId,
        hidden: row.hidden === 1,
        current: true,
        recipientId: row.toId,
        target: conversationTarget(row.conversationId),
      }
    );
  },

  async setHidden(trx, {id, recipientId = '', target = null}, hidden) {
    await trx
      .updateTable('messages')
      .set({hidden: flag(hidden)})
      .where('id', '=', id)
      .execute();
    if (hidden) {
      // The recipient's notification may quote it.
      await trx
        .deleteFrom('notifications')
        .where(eb => eb.and({userId: recipientId, target}))
        .execute();
    }
  },
};
