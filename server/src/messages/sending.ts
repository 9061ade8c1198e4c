import type {Instant} from '@village/contract/api';
import type {
  FirstMessageInput,
  MessageInput,
} from '@village/contract/messages/conversation';
import {DAY_MS, MINUTE_MS} from '@village/contract/time/days';

import type {Caller} from '../accounts/caller';
import type {Trx} from '../db/tables';
import {spend} from '../db/throttle';
import {newId, now} from '../db/values';
import {lockUser} from '../db/write';
import {conflict, found, tooFast} from '../http/refusals';
import {mustNotBeBarred} from '../moderation/bars';
import {mustNotBeBlocked} from '../moderation/blocks';
import {notifyUsers} from '../notifications/notify';
import {isRunning} from '../posts/store';
import {conversationsOf, conversationTarget, otherIdOf} from './store';
import type {ConversationRow, MessageRow} from './tables';

const MESSAGES = {limit: 60, windowMs: 10 * MINUTE_MS};
const NEW_CONVERSATIONS = {limit: 20, windowMs: DAY_MS};

/** Makes a conversation's writers and readers take turns. */
export async function lockConversation(
  trx: Trx,
  id: string,
): Promise<ConversationRow> {
  return found(
    await trx
      .updateTable('conversations')
      .set(eb => ({lastMessageAt: eb.ref('lastMessageAt')}))
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirst(),
  );
}

/** Keeps messages in order within one millisecond, and when a clock steps back. */
function instantAfter(last: Instant): Instant {
  return new Date(Math.max(Date.now(), Date.parse(last) + 1)).toISOString();
}

export async function sendMessage(
  trx: Trx,
  sender: Caller,
  conversationId: string,
  {body, requestId}: MessageInput,
): Promise<MessageRow> {
  const conversation = await lockConversation(trx, conversationId);
  const {village, itemTitle} = conversation;
  const sent = {
    conversationId,
    fromId: sender.id,
    body,
    requestId: requestId ?? null,
  };
  const firstTry =
    requestId &&
    (await trx
      .selectFrom('messages')
      .selectAll()
      .where(eb => eb.and(sent))
      .executeTakeFirst());
  if (firstTry) {
    return firstTry;
  }

  const toId = otherIdOf(conversation, sender.id);
  await mustNotBeBarred(trx, village, sender.id);
  await mustNotBeBlocked(trx, sender.id, toId);
  if (!(await spend(trx, {key: `messages ${sender.id}`, ...MESSAGES}))) {
    throw tooFast({
      fr: 'Vous envoyez beaucoup de messages. Réessayez dans quelques minutes.',
      en: 'You are sending many messages. Try again in a few minutes.',
    });
  }

  const createdAt = instantAfter(conversation.lastMessageAt);
  const row: MessageRow = {
    ...sent,
    id: newId(),
    toId,
    unread: 1,
    hidden: 0,
    createdAt,
  };
  await trx.insertInto('messages').values(row).execute();
  await trx
    .updateTable('conversations')
    .set({lastMessageAt: createdAt})
    .where('id', '=', conversationId)
    .execute();
  await notifyUsers(trx, [toId], {
    village,
    target: conversationTarget(conversationId),
    authorId: sender.id,
    replaces: true,
    title: `${sender.displayName} · ${itemTitle}`,
    body,
  });
  return row;
}

async function openConversation(
  trx: Trx,
  starter: Caller,
  {itemType, itemId}: FirstMessageInput,
): Promise<string> {
  const post = found(
    await trx
      .selectFrom('posts')
      .selectAll()
      .where(eb => eb.and({id: itemId, type: itemType, hidden: 0}))
      .executeTakeFirst(),
  );
  if (post.ownerId === starter.id) {
    throw conflict('own_item', {
      fr: 'Cette annonce est la vôtre.',
      en: 'This post is your own.',
    });
  }
  if (!isRunning(post)) {
    throw conflict('not_current', {
      fr: 'Cette annonce n’est plus d’actualité.',
      en: 'This post is no longer current.',
    });
  }
  if (
    !(await spend(trx, {
      key: `conversations ${starter.id}`,
      ...NEW_CONVERSATIONS,
    }))
  ) {
    throw tooFast({
      fr: `Vous pouvez répondre à ${NEW_CONVERSATIONS.limit} annonces par jour.`,
      en: `You can answer ${NEW_CONVERSATIONS.limit} posts a day.`,
    });
  }
  const id = newId();
  await trx
    .insertInto('conversations')
    .values({
      id,
      itemType,
      itemId,
      village: post.village,
      itemTitle: post.title,
      ownerId: post.ownerId,
      starterId: starter.id,
      createdAt: now(),
      lastMessageAt: now(-1),
    })
    .execute();
  return id;
}

/** Writes to a post's owner, in the conversation that the two already have about it if any. */
export async function writeToOwner(
  trx: Trx,
  starter: Caller,
  input: FirstMessageInput,
): Promise<MessageRow> {
  await lockUser(trx, starter.id);
  const {itemType, itemId} = input;
  const begun = await conversationsOf(trx, starter.id)
    .where(eb => eb.and({starterId: starter.id, itemType, itemId}))
    .executeTakeFirst();
  const id = begun?.id ?? (await openConversation(trx, starter, input));
  return sendMessage(trx, starter, id, input);
}
