import type {PostType} from '@village/contract/posts/post';
import type {ReactNode} from 'react';

import {ReadingScreen} from '../../common/ReadingScreen';
import {usePostTexts} from '../../locales/posts';
import {PostMenu} from './PostMenu';
import type {PostOf} from './postTypes';
import {usePost} from './usePost';

interface Props<Type extends PostType> {
  type: Type;
  id: string;
  children(post: PostOf<Type>): ReactNode;
}

export function PostScreen<Type extends PostType>({
  type,
  id,
  children,
}: Props<Type>) {
  const t = usePostTexts();
  const reading = usePost(type, id);
  const post = reading.data;
  return (
    <ReadingScreen
      reading={reading}
      title={post?.title ?? t('post')}
      missing={t('missing')}
      actions={post && <PostMenu post={post} />}>
      {children}
    </ReadingScreen>
  );
}
