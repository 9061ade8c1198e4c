import {collectionOf, type PostType} from '@village/contract/posts/post';
import type {ReactNode} from 'react';

import {useUser} from '../../../auth/useUser';
import {ReadingScreen} from '../../../common/ReadingScreen';
import {usePostTexts} from '../../../locales/posts';
import {useRead} from '../../../services/api/useRead';
import {EmptyState} from '../../../ui/EmptyState';
import type {PostOf} from '../postTypes';

interface Props<Type extends PostType> {
  type: Type;
  /** Absent for a new post. */
  id: string | undefined;
  children(post?: PostOf<Type>): ReactNode;
}

/** Shows a form at once for a new post, and once it is loaded for one's own. */
export function PostEditor<Type extends PostType>({
  type,
  id = '',
  children,
}: Props<Type>) {
  const t = usePostTexts();
  const user = useUser();
  const reading = useRead(`GET ${collectionOf<PostType>(type)}/:id`, {
    params: {id},
    skip: !id,
  });
  const post = reading.data as PostOf<Type> | undefined;

  return !id || (post && post.ownerId === user?.id) ? (
    children(post)
  ) : (
    <ReadingScreen
      reading={reading}
      title={t('editTitle')}
      missing={t('missing')}>
      {() => <EmptyState icon="lock-outline" title={t('notYours')} />}
    </ReadingScreen>
  );
}
