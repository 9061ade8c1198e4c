import {POST_RULES} from '@village/contract/posts/post';

import {lockUser} from '../db/write';
import {conflict} from '../http/refusals';
import type {PostKind, Writing} from './kind';
import {runningPosts} from './store';

/** Refuses one more running post to a user who has their fill, in all villages together. */
export async function ensureRoom(
  {trx, caller}: Writing,
  kind: PostKind,
): Promise<void> {
  await lockUser(trx, caller.id);
  const running = await runningPosts(trx)
    .select('id')
    .where('ownerId', '=', caller.id)
    .where('type', '=', kind.type)
    .execute();
  if (running.length >= POST_RULES[kind.type].quota) {
    throw conflict('quota_reached', kind.quotaReached);
  }
}
