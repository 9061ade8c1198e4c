import {stateOf} from '@village/contract/posts/lifecycle';
import type {Post} from '@village/contract/posts/post';
import {useMemo} from 'react';

import {useNow} from '../../common/useNow';
import {useBlockedIds} from '../Moderation/useBlockedIds';

/** What a public list shows of saved posts: those that have not expired since, by people not blocked. */
export function useCurrentPosts<Item extends Post>(
  posts: readonly Item[] | undefined,
): Item[] {
  const now = useNow();
  const blocked = useBlockedIds();
  return useMemo(
    () =>
      (posts ?? []).filter(
        post => stateOf(post, now) === 'current' && !blocked.has(post.ownerId),
      ),
    [posts, now, blocked],
  );
}
