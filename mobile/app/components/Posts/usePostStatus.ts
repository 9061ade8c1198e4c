import {
  canRenew,
  stateOf,
  type PostState,
} from '@village/contract/posts/lifecycle';
import type {Post} from '@village/contract/posts/post';

import {useUser} from '../../auth/useUser';
import {useFormat} from '../../common/useFormat';
import {useNow} from '../../common/useNow';
import {useVillage} from '../../common/useVillage';
import {usePostTexts} from '../../locales/posts';

/** Where a post stands now, and for whom. */
export function usePostStatus(post: Post) {
  const t = usePostTexts();
  const format = useFormat(useVillage().clock);
  const now = useNow();
  const isOwner = useUser()?.id === post.ownerId;
  const state: PostState = stateOf(post, now);
  return {
    state,
    isOwner,
    isRenewable: isOwner && canRenew(post, now),
    label: t(state, {day: format.date(post.expiresAt)}),
    age: format.ago(post.createdAt, now),
  };
}
