import {
  collectionOf,
  type Post,
  type PostType,
} from '@village/contract/posts/post';

import {useUser} from '../../auth/useUser';
import type {Reading} from '../../services/api/reading';
import {usePages} from '../../services/api/usePages';
import {useRead} from '../../services/api/useRead';
import type {PostOf} from './postTypes';

/** One post, from the saved lists until the server answers. */
export function usePost<Type extends PostType>(
  type: Type,
  id: string,
): Reading<PostOf<Type>> {
  const path = collectionOf<PostType>(type);
  const own = useRead(`GET ${path}/:id`, {params: {id}});
  const skip = own.data !== undefined || own.error?.isGone;
  const user = useUser();
  const listed = usePages(`GET ${path}`, {skip});
  const mine = usePages('GET /me/posts', {skip: skip || !user});

  const saved: Post[] = [
    ...(mine.data?.items ?? []),
    ...(listed.data?.items ?? []),
  ];
  const data =
    own.data ?? saved.find(post => post.id === id && post.type === type);
  return {...own, data: data as PostOf<Type> | undefined};
}
