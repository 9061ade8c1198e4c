import type {Page} from '@village/contract/api';
import type {Post} from '@village/contract/posts/post';
import {indexPosts} from '@village/contract/posts/search';
import {useEffect, useMemo} from 'react';

import type {Reading} from '../../services/api/reading';
import {useCurrentPosts} from './useCurrentPosts';

/** Searches and filters a list on the device, so that both work offline. */
export function usePostSearch<Item extends Post>(
  {data, loadMore}: Reading<Page<Item>>,
  query: string,
  filter?: (post: Item) => boolean,
) {
  const posts = useCurrentPosts(data?.items);
  const isSearching = query.trim() !== '';
  const isNarrowed = isSearching || filter !== undefined;
  const search = useMemo(
    () => (isSearching ? indexPosts(posts) : undefined),
    [isSearching, posts],
  );

  // What is looked for may be on a later page.
  useEffect(() => {
    if (isNarrowed) {
      loadMore?.();
    }
  }, [isNarrowed, loadMore]);

  const found = search?.(query) ?? posts;
  return {
    results: filter ? found.filter(filter) : found,
    hasPosts: posts.length > 0,
  };
}
