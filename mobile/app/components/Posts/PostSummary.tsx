import type {Post} from '@village/contract/posts/post';
import type {ReactNode} from 'react';

import {joinParts} from '../../common/format';
import {usePostTexts} from '../../locales/posts';
import {ChipRow} from '../../ui/ChipRow';
import {Notice} from '../../ui/Notice';
import {PhotoPager} from '../../ui/PhotoPager';
import {Text} from '../../ui/Text';
import {HiddenNotice} from '../Moderation/HiddenNotice';
import {iconOf} from './postTypes';
import {RenewButton} from './RenewButton';
import {usePostStatus} from './usePostStatus';

interface Props {
  post: Post;
  tags: ReactNode;
  /** Before the posting date. */
  facts: string;
  /** After it. */
  news?: string | false;
}

const TONES = {resolved: 'success', expired: 'info'} as const;

/** The top of a post's page: its state when it is not current, its photos and its text. */
export function PostSummary({post, tags, facts, news}: Props) {
  const t = usePostTexts();
  const {state, label, age, isRenewable} = usePostStatus(post);
  return (
    <>
      {state === 'current' && isRenewable && (
        <Notice icon="clock-outline" message={label} />
      )}
      {state === 'hidden' && (
        <HiddenNotice itemType={post.type} itemId={post.id} />
      )}
      {(state === 'resolved' || state === 'expired') && (
        <Notice tone={TONES[state]} title={label} message={t(`${state}Why`)} />
      )}
      {isRenewable && <RenewButton post={post} />}
      <PhotoPager urls={post.photos} icon={iconOf(post)} label={post.title} />
      <ChipRow wrap>{tags}</ChipRow>
      <Text tone="title" selectable>
        {post.description}
      </Text>
      <Text variant="secondary" tone="muted">
        {joinParts(facts, t('posted', {when: age}), news)}
      </Text>
    </>
  );
}
