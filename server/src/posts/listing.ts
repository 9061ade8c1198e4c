import type {Page} from '@village/contract/api';
import type {Post, PostType} from '@village/contract/posts/post';

import type {Context} from '../context';
import {mapPage, pageOf} from '../db/paging';
import type {Db} from '../db/tables';
import type {VillageCall} from '../http/route';
import {excludedIds} from '../network/excluded';
import type {VillageRecord} from '../villages/lookup';
import type {PostFilter, PostKind} from './kind';
import {presentPost} from './present';
import {currentPosts} from './store';

/** The posts of these villages that the first of them shows. */
export function listedPosts(
  db: Db,
  type: PostType,
  villages: VillageRecord[],
  {kind, category}: PostFilter,
) {
  const slugs = villages.map(({slug}) => slug);
  let query = currentPosts(db, type, slugs)
    .selectAll()
    .where('id', 'not in', excludedIds(db, slugs[0]!));
  if (kind) {
    query = query.where('kind', '=', kind);
  }
  if (category) {
    query = query.where('category', '=', category);
  }
  return query;
}

/** A page of a public list, newest first. */
export async function listPosts(
  {db, secret}: Context,
  postKind: PostKind,
  {villagesIn, staleAt}: VillageCall,
  filter: PostFilter = {},
  size?: number,
): Promise<Page<Post>> {
  const villages = await villagesIn(filter.scope);
  const page = await pageOf(listedPosts(db, postKind.type, villages, filter), {
    by: 'createdAt',
    direction: 'desc',
    cursor: filter.cursor,
    size,
  });
  page.items.forEach(row => staleAt(row.expiresAt));
  return mapPage(page, row => presentPost(secret, postKind, row));
}
