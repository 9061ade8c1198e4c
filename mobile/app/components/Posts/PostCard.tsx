import type {Post} from '@village/contract/posts/post';
import type {ComponentProps} from 'react';

import {Thumb} from '../../ui/Thumb';
import {ThumbCard} from '../../ui/ThumbCard';
import {iconOf} from './postTypes';
import {useOpenPost} from './useOpenPost';

type Props = {post: Post} & Omit<
  ComponentProps<typeof ThumbCard>,
  'title' | 'thumb' | 'onPress'
>;

export function PostCard({post, ...card}: Props) {
  const open = useOpenPost();
  return (
    <ThumbCard
      {...card}
      title={post.title}
      thumb={<Thumb size="large" icon={iconOf(post)} url={post.photos[0]} />}
      onPress={() => open(post)}
    />
  );
}
