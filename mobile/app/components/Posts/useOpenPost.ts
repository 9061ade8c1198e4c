import type {Post} from '@village/contract/posts/post';

import {useGo} from '../../navigation/useGo';
import {POST_SCREENS} from './postTypes';

/** A post of another village opens as a visit. */
export function useOpenPost(): (post: Post) => void {
  const go = useGo();
  return ({type, id, village}) =>
    go.push(POST_SCREENS[type].detail, {id, slug: village});
}
