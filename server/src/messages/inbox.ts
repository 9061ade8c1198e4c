import type {Page} from '@village/contract/api';
import type {
  Conversation,
  ConversationDetail,
  InboxQuery,
  ItemState,
} from '@village/contract/messages/conversation';

import {pageOf} from '../db/paging';
import type {Db} from '../db/tables';
import {found} from '../http/refusals';
import {isBarred} from '../moderation/bars';
import {hasBlocked} from '../moderation/blocks';
import {findPost, isRunning} from '../posts/store';
import {
  conversationsOf,
  otherIdOf,
  requireConversation,
  toMessage,
  unreadMessages,
} from './store';
import type {ConversationRow} from './tables';

async function present(
  db: Db,
  userId: string,
  rows: ConversationRow[],
): Promise<Conversation[]> {
  if (rows.length === 0) {
    return [];
  }
  const ids = rows.map(row => row.id);
  const latest = await db
    .selectFrom('conversations')
    .innerJoin('messages', join =>
      join
        .onRef('messages.conversationId', '=', 'conversations.id')
        .onRef('messages.createdAt', '=', 'conversations.lastMessageAt'),
    )
    .selectAll('messages')
    .where('conversations.id', 'in', ids)
    .execute();
  const others = await db
    .selectFrom('users')
    .select(['id', 'displayName'])
    .where(
      'id',
      'in',
      rows.map(row => otherIdOf(row, userId)),
    )
    .execute();
  const counts = await unreadMessages(db, userId)
    .select(eb => ['conversationId', eb.fn.countAll().as('count')])
    .where('conversationId', 'in', ids)
    .groupBy('conversationId')
    .execute();

  return rows.flatMap(row => {
    const {id, village, itemType, itemId, itemTitle} = row;
    const last = latest.find(one => one.conversationId === id);
    const other = others.find(one => one.id === otherIdOf(row, userId));
    const unread = Number(
      counts.find(one => one.conversationId === id)?.count ?? 0,
    );
    // The other account may have been deleted between two of these queries.
    if (!last || !other) {
      return [];
    }
    const lastMessage = toMessage(row, last, userId);
    return {
      id,
      village,
      itemType,
      itemId,
      itemTitle,
      other,
      lastMessage,
      unread,
    };
  });
}

export async function inboxOf(
  db: Db,
  userId: string,
  {itemId, cursor}: InboxQuery,
): Promise<Page<Conversation>> {
  const all = conversationsOf(db, userId);
  const page = await pageOf(itemId ? all.where('itemId', '=', itemId) : all, {
    by: 'lastMessageAt',
    direction: 'desc',
    cursor,
  });
  return {...page, items: await present(db, userId, page.items)};
}

async function itemStateOf(
  db: Db,
  row: ConversationRow,
  userId: string,
): Promise<ItemState> {
  const post = await findPost(db, {
    type: row.itemType,
    village: row.village,
    id: row.itemId,
  });
  if (!post || (post.hidden && post.ownerId !== userId)) {
    return 'gone';
  }
  return isRunning(post) ? 'current' : 'over';
}

async function closureOf(
  db: Db,
  row: ConversationRow,
  userId: string,
): Promise<ConversationDetail['closedBy']> {
  const otherId = otherIdOf(row, userId);
  if (await hasBlocked(db, userId, otherId)) {
    return 'ownBlock';
  }
  if (await hasBlocked(db, otherId, userId)) {
    return 'otherBlock';
  }
  return (await isBarred(db, row.village, userId)) ? 'bar' : null;
}

export async function conversationDetail(
  db: Db,
  userId: string,
  id: string,
): Promise<ConversationDetail> {
  const row = await requireConversation(db, userId, id);
  const [conversation] = await present(db, userId, [row]);
  return {
    ...found(conversation),
    itemState: await itemStateOf(db, row, userId),
    closedBy: await closureOf(db, row, userId),
  };
}
