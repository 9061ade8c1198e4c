import type {Page} from '@village/contract/api';
import type {Post} from '@village/contract/posts/post';
import {indexPosts} from '@village/contract/posts/search';

import type {Context} from '../context';
import {mapPage, pageOf, wholePage} from '../db/paging';
import type {VillageCall} from '../http/route';
import {excludedIds} from '../network/excluded';
import type {PostFilter, PostKind} from './kind';
import {presentPost} from './present';
import {currentPosts} from './store';
import type {PostRow} from './tables';

const MOST_RESULTS = 100;

/** A page of a public list, newest first; with `q`, the best results in one page. */
export async function listPosts(
  {db, secret}: Context,
  postKind: PostKind,
  {village, villagesIn, staleAt}: VillageCall,
  {scope, kind, category, q, cursor}: PostFilter = {},
  size?: number,
): Promise<Page<Post>> {
  const slugs = (await villagesIn(scope)).map(({slug}) => slug);
  let query = currentPosts(db, postKind.type, slugs)
    .selectAll()
    .where('id', 'not in', excludedIds(db, village.slug));
  if (kind) {
    query = query.where('kind', '=', kind);
  }
  if (category) {
    query = query.where('category', '=', category);
  }

  const present = (row: PostRow) => presentPost(secret, postKind, row);
  const search = async (words: string) => {
    const rows = await query.orderBy('createdAt', 'desc').execute();
    return indexPosts(rows.map(present))(words).slice(0, MOST_RESULTS);
  };
  const page = q
    ? wholePage(await search(q))
    : mapPage(
        await pageOf(query, {by: 'createdAt', direction: 'desc', cursor, size}),
        present,
      );
  page.items.forEach(post => staleAt(post.expiresAt));
  return page;
}
