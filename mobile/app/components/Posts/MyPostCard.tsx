import type {OwnPost} from '@village/contract/posts/post';

import {joinParts} from '../../common/format';
import {useNoticeboardTexts} from '../../locales/noticeboard';
import {PostCard} from './PostCard';
import {RenewButton} from './RenewButton';
import {usePostStatus} from './usePostStatus';

const TONES = {
  current: 'accent',
  resolved: 'success',
  expired: 'muted',
  hidden: 'danger',
} as const;

export function MyPostCard({post}: {post: OwnPost}) {
  const t = useNoticeboardTexts();
  const {state, label, isRenewable} = usePostStatus(post);
  return (
    <PostCard
      post={post}
      subtitle={joinParts(t(post.type), post.villageName)}
      status={{text: label, tone: TONES[state]}}
      footer={isRenewable && <RenewButton post={post} />}
    />
  );
}
