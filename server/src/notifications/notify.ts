import type {Instant} from '@village/contract/api';
import type {Localised} from '@village/contract/language';
import {MAX_PUSH_BODY} from '@village/contract/notifications/notification';
import type {Target} from '@village/contract/notifications/target';
import type {Topic} from '@village/contract/notifications/topics';
import {DAY_MS} from '@village/contract/time/days';

import {flag, type Trx} from '../db/tables';
import {newId, now} from '../db/values';
import {digest} from '../signing';
import {nextSequence} from './sequence';
import {accountAudience} from './tables';

const USUAL_LIFE_MS = 7 * DAY_MS;

export interface Notice {
  village: string;
  /** A plain string is a user's own words, the same in both languages. */
  title: Localised | string;
  body: Localised | string;
  target: Target | null;
  /** After this it stays in the list but alerts nobody. A week from now, unless set. */
  usefulUntil?: Instant;
  /** A notice with a key that was used before is dropped; a personal one, for that user. */
  once?: string;
  /** Is not notified, and deleting their account withdraws the notice. */
  authorId?: string | null;
}

export interface PersonalNotice extends Notice {
  target: Target;
  /** Takes the place of the user's earlier notifications about the same target. */
  replaces?: boolean;
}

export interface TopicNotice extends Notice {
  composed?: boolean;
}

function shorten(text: string): string {
  const characters = [...text];
  return characters.length > MAX_PUSH_BODY
    ? `${characters.slice(0, MAX_PUSH_BODY - 1).join('')}…`
    : text;
}

function toColumn(text: Localised | string): string {
  const {fr, en} = typeof text === 'string' ? {fr: text, en: text} : text;
  return JSON.stringify({fr: shorten(fr), en: shorten(en)});
}

async function isFirstTime(
  trx: Trx,
  {once}: Notice,
  userId = '',
): Promise<boolean> {
  if (once === undefined) {
    return true;
  }
  const added = await trx
    .insertInto('notificationKeys')
    .values({key: digest(`${userId} ${once}`), createdAt: now()})
    .onConflict(clash => clash.doNothing())
    .returning('key')
    .executeTakeFirst();
  return added !== undefined;
}

async function store(
  trx: Trx,
  notice: TopicNotice,
  topics: Topic[],
  userId: string | null,
): Promise<void> {
  const id = newId();
  const sequence = await nextSequence(trx);
  await trx
    .insertInto('notifications')
    .values({
      id,
      sequence,
      userId,
      village: notice.village,
      authorId: notice.authorId ?? null,
      topics: JSON.stringify(topics),
      title: toColumn(notice.title),
      body: toColumn(notice.body),
      target: notice.target,
      createdAt: now(),
      usefulUntil: notice.usefulUntil ?? now(USUAL_LIFE_MS),
      readAt: null,
      awaitsMail: flag(userId !== null),
      composed: flag(notice.composed ?? false),
    })
    .execute();
  const audiences = userId ? [accountAudience(userId)] : topics;
  await trx
    .insertInto('audiences')
    .values(
      audiences.map(audience => ({notificationId: id, audience, sequence})),
    )
    .execute();
}

/** Tells each of these accounts, on the devices where it is signed in. */
export async function notifyUsers(
  trx: Trx,
  userIds: Iterable<string>,
  notice: PersonalNotice,
): Promise<void> {
  for (const userId of new Set(userIds)) {
    if (
      userId === notice.authorId ||
      !(await isFirstTime(trx, notice, userId))
    ) {
      continue;
    }
    if (notice.replaces) {
      await trx
        .deleteFrom('notifications')
        .where('userId', '=', userId)
        .where('village', '=', notice.village)
        .where('target', '=', notice.target)
        .execute();
    }
    await store(trx, notice, [], userId);
  }
}

/** One notification, which a device gets once however many of these topics it has. */
export async function notifyTopics(
  trx: Trx,
  topics: Topic[],
  notice: TopicNotice,
): Promise<void> {
  if (topics.length > 0 && (await isFirstTime(trx, notice))) {
    await store(trx, notice, [...new Set(topics)], null);
  }
}
