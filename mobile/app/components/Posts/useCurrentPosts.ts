import {stateOf} from '@village/contract/posts/lifecycle';
import type {Post} from '@village/contract/posts/post';
import {useMemo} from 'react';

import {useNow} from '../../common/useNow';

/** What a public list shows of saved posts: those that have not expired since. */
export function useCurrentPosts<Item extends Post>(
  posts: readonly Item[] | undefined,
): Item[] {
  const now = useNow();
  return useMemo(
    () => (posts ?? []).filter(post => stateOf(post, now) === 'current'),
    [posts, now],
  );
}
