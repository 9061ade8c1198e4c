import type {PostType} from '@village/contract/posts/post';

import {useRequireUser} from '../../auth/useRequireUser';
import {useGo} from '../../navigation/useGo';
import {POST_SCREENS} from './postTypes';

/** Opens the empty form, once signed in. */
export function useStartPost(type: PostType): () => void {
  const go = useGo();
  const requireUser = useRequireUser();
  return () => requireUser(() => go.push(POST_SCREENS[type].form));
}
