import type {PostType} from '@village/contract/posts/post';

import {flag} from '../db/tables';
import type {Item, ItemKind} from '../items';
import {withdrawNotifications} from '../notifications/withdraw';
import {concealPhotos} from '../photos/store';
import {photosOf} from './present';
import {findPost, isRunning, targetOf, updatePost} from './store';
import type {PostRow} from './tables';

export function toItem(row: PostRow): Item {
  return {
    id: row.id,
    village: row.village,
    title: row.title,
    text: row.description,
    photos: photosOf(row),
    ownerId: row.ownerId,
    hidden: row.hidden === 1,
    current: isRunning(row),
  };
}

export function itemKindOf(type: PostType): ItemKind {
  return {
    async find(db, village, id) {
      const row = await findPost(db, {type, village, id});
      return row && toItem(row);
    },
    async setHidden(trx, {id}, hidden) {
      await concealPhotos(trx, targetOf({type, id}), hidden);
      if (hidden) {
        await withdrawNotifications(trx, targetOf({type, id}));
      }
      await updatePost(trx, id, {hidden: flag(hidden)});
    },
  };
}
