import {PURGE_DAYS} from '@village/contract/posts/lifecycle';
import {DAY_MS} from '@village/contract/time/days';

import type {Db, Trx} from '../db/tables';
import {now} from '../db/values';
import {writeVillage} from '../db/write';
import {removeSightings} from '../lostfound/sightingStore';
import {withdrawNotifications} from '../notifications/withdraw';
import {deletePhotos} from '../photos/store';
import {findPost, targetOf, type PostKey} from './store';

const postKeys = (db: Db) =>
  db.selectFrom('posts').select(['type', 'village', 'id']);

export async function removePost(trx: Trx, post: PostKey): Promise<void> {
  await removeSightings(trx, {reportId: post.id});
  await deletePhotos(trx, [targetOf(post)]);
  await withdrawNotifications(trx, targetOf(post));
  await trx.deleteFrom('posts').where('id', '=', post.id).execute();
}

/** Gives the villages that lose a post. */
export async function removePostsOf(
  trx: Trx,
  ownerId: string,
): Promise<string[]> {
  const posts = await postKeys(trx).where('ownerId', '=', ownerId).execute();
  for (const post of posts) {
    await removePost(trx, post);
  }
  return posts.map(post => post.village);
}

export async function purgeOldPosts(db: Db): Promise<void> {
  const limit = now(-PURGE_DAYS * DAY_MS);
  for (const key of await postKeys(db)
    .where('expiresAt', '<', limit)
    .execute()) {
    await writeVillage(db, key.village, async trx => {
      // Its owner may have renewed it meanwhile.
      const post = await findPost(trx, key);
      if (post && post.expiresAt < limit) {
        await removePost(trx, post);
      }
    });
  }
}
