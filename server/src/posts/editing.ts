import {POST_RULES, type PostInput} from '@village/contract/posts/post';
import {PHONE_NEEDED} from '@village/contract/posts/schemas';
import {DAY_MS} from '@village/contract/time/days';

import {newId, now} from '../db/values';
import {invalid} from '../http/refusals';
import {mustNotBeBarred} from '../moderation/bars';
import {attachPhotos} from '../photos/store';
import type {PostChanges, PostKind, Writing} from './kind';
import {ensureRoom} from './quota';
import {isCurrent, targetOf, updatePost} from './store';
import type {PostRow} from './tables';

export const fullLifeFromNow = ({type}: PostKind) =>
  now(POST_RULES[type].lifeDays * DAY_MS);

function contactOf(input: PostChanges, before?: PostRow) {
  const {contactMode = 'message', phone = null} = {...before, ...input};
  if (contactMode === 'phone' && !phone) {
    throw invalid('phone', PHONE_NEEDED);
  }
  return {contactMode, phone: contactMode === 'phone' ? phone : null};
}

async function photosColumn(
  {trx, caller, village}: Writing,
  post: Pick<PostRow, 'type' | 'id' | 'hidden'>,
  urls: string[],
): Promise<string> {
  const holding = {
    village: village.slug,
    holder: targetOf(post),
    by: caller.id,
    field: 'photos',
    concealed: post.hidden === 1,
  };
  return JSON.stringify(await attachPhotos(trx, holding, urls));
}

export async function editPost(
  writing: Writing,
  kind: PostKind,
  before: PostRow,
  input: PostChanges,
): Promise<PostRow> {
  await mustNotBeBarred(writing.trx, before.village, before.ownerId);
  const row = await updatePost(writing.trx, before.id, {
    title: input.title,
    description: input.description,
    ...contactOf(input, before),
    ...(await kind.columnsOf(writing, input, before)),
    photos: input.photos && (await photosColumn(writing, before, input.photos)),
  });
  if (isCurrent(row)) {
    await kind.afterSave?.(writing, row, false);
  }
  return row;
}

function findFirstTry(
  {trx, caller, village}: Writing,
  {type}: PostKind,
  requestId: string,
) {
  return trx
    .selectFrom('posts')
    .selectAll()
    .where('ownerId', '=', caller.id)
    .where('village', '=', village.slug)
    .where('type', '=', type)
    .where('requestId', '=', requestId)
    .executeTakeFirst();
}

export async function createPost(
  writing: Writing,
  kind: PostKind,
  input: PostInput & {category: string},
): Promise<PostRow> {
  const {requestId = null} = input;
  const first = requestId && (await findFirstTry(writing, kind, requestId));
  if (first) {
    // The form may have been corrected between a lost reply and the retry.
    return editPost(writing, kind, first, input);
  }
  await mustNotBeBarred(writing.trx, writing.village.slug, writing.caller.id);
  await ensureRoom(writing, kind);
  const post = {type: kind.type, id: newId(), hidden: 0} as const;
  const row = await writing.trx
    .insertInto('posts')
    .values({
      ...post,
      village: writing.village.slug,
      ownerId: writing.caller.id,
      requestId,
      title: input.title,
      description: input.description,
      category: input.category,
      createdAt: now(),
      expiresAt: fullLifeFromNow(kind),
      reminded: 0,
      ...contactOf(input),
      ...(await kind.columnsOf(writing, input)),
      photos: await photosColumn(writing, post, input.photos ?? []),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await kind.afterSave?.(writing, row, true);
  return row;
}
