import type {Page} from '@village/contract/api';
import {hasExpired} from '@village/contract/posts/lifecycle';
import type {Post} from '@village/contract/posts/post';
import {indexPosts} from '@village/contract/posts/search';
import {LRUCache} from 'lru-cache';

import type {Context} from '../context';
import {wholePage} from '../db/paging';
import type {VillageCall} from '../http/route';
import type {VillageRecord} from '../villages/lookup';
import type {PostFilter, PostKind} from './kind';
import {listedPosts} from './listing';
import {presentPost} from './present';

const MOST_RESULTS = 100;
const MAX_POSTS_KEPT = 5000;

interface Index {
  size: number;
  search(query: string): Post[];
}

/** Searches one kind of post. An index serves until one of its villages is written to. */
export function createPostSearch({db, secret}: Context, postKind: PostKind) {
  const indexes = new LRUCache<
    string,
    Index,
    {villages: VillageRecord[]; filter: PostFilter}
  >({
    maxSize: MAX_POSTS_KEPT,
    sizeCalculation: ({size}) => size + 1,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, {context: {villages, filter}}) {
      const rows = await listedPosts(db, postKind.type, villages, filter)
        .orderBy('createdAt', 'desc')
        .execute();
      const posts = rows.map(row => presentPost(secret, postKind, row));
      return {size: posts.length, search: indexPosts(posts)};
    },
  });

  return async (
    {villagesIn, staleAt}: VillageCall,
    filter: PostFilter,
  ): Promise<Page<Post>> => {
    const {scope, kind, category, q = ''} = filter;
    const villages = await villagesIn(scope);
    const revisions = villages.map(({slug, revision}) => [slug, revision]);
    const {search} = await indexes.forceFetch(
      JSON.stringify([revisions, kind, category]),
      {context: {villages, filter}},
    );
    const posts = search(q)
      .filter(post => !hasExpired(post, Date.now()))
      .slice(0, MOST_RESULTS);
    posts.forEach(post => staleAt(post.expiresAt));
    return wholePage(posts);
  };
}
