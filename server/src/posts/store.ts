import type {Target} from '@village/contract/notifications/target';
import {hasExpired} from '@village/contract/posts/lifecycle';
import type {PostType} from '@village/contract/posts/post';
import type {Updateable} from 'kysely';

import type {Caller} from '../accounts/caller';
import type {Db, Tables, Trx} from '../db/tables';
import {now} from '../db/values';
import {forbidden, notFound} from '../http/refusals';
import type {PostRow} from './tables';

export interface PostKey {
  type: PostType;
  village: string;
  id: string;
}

/** Names a post both as a notification's target and as its photos' holder. */
export const targetOf = ({type, id}: Pick<PostKey, 'type' | 'id'>): Target =>
  `${type}:${id}`;

/** Neither resolved nor expired. Hidden ones are among them, and count towards the quota. */
export function runningPosts(db: Db) {
  return db
    .selectFrom('posts')
    .where('posts.resolvedAt', 'is', null)
    .where('posts.expiresAt', '>', now());
}

/** What the public lists of those villages show. */
export function currentPosts(db: Db, type: PostType, villages: string[]) {
  return runningPosts(db)
    .where('posts.village', 'in', villages)
    .where('posts.type', '=', type)
    .where('posts.hidden', '=', 0);
}

export function isRunning(row: PostRow): boolean {
  return !row.resolvedAt && !hasExpired(row, Date.now());
}

export function isCurrent(row: PostRow): boolean {
  return isRunning(row) && !row.hidden;
}

export function findPost<Row extends PostRow = PostRow>(
  db: Db,
  {type, village, id}: PostKey,
): Promise<Row | undefined> {
  return db
    .selectFrom('posts')
    .selectAll()
    .where('id', '=', id)
    .where('village', '=', village)
    .where('type', '=', type)
    .executeTakeFirst() as Promise<Row | undefined>;
}

/** A hidden post exists only for its owner and its village's operators. */
export async function requireVisiblePost<Row extends PostRow = PostRow>(
  db: Db,
  key: PostKey,
  caller: Caller | undefined,
): Promise<Row> {
  const row = await findPost<Row>(db, key);
  if (
    !row ||
    (row.hidden && row.ownerId !== caller?.id && !caller?.isOperator)
  ) {
    throw notFound();
  }
  return row;
}

export function mustOwn(row: PostRow, caller: Caller): void {
  if (row.ownerId !== caller.id) {
    throw forbidden({
      fr: 'Seule la personne qui a publié cette annonce peut faire cela.',
      en: 'Only the person who posted this can do that.',
    });
  }
}

export async function requireOwnPost<Row extends PostRow = PostRow>(
  db: Db,
  key: PostKey,
  caller: Caller,
): Promise<Row> {
  const row = await requireVisiblePost<Row>(db, key, caller);
  mustOwn(row, caller);
  return row;
}

export function updatePost(
  trx: Trx,
  id: string,
  changes: Updateable<Tables['posts']>,
): Promise<PostRow> {
  return trx
    .updateTable('posts')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
