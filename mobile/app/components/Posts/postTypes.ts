import {
  AD_CATEGORIES,
  adCategoryOf,
} from '@village/contract/classifieds/categories';
import {SUBJECTS} from '@village/contract/lostfound/details';
import type {Post, PostType} from '@village/contract/posts/post';

import type {IconName} from '../../ui/Icon';

export type PostOf<Type extends PostType> = Extract<Post, {type: Type}>;

export const POST_SCREENS = {
  lostfound: {detail: 'Report', form: 'ReportForm'},
  classified: {detail: 'Ad', form: 'AdForm'},
} as const;

/** Stands in for a missing photo. */
export function iconOf(post: Post): IconName {
  if (post.type === 'classified') {
    return AD_CATEGORIES[adCategoryOf(post.category)].icon;
  }
  const vague = post.category === 'animal' ? 'otherAnimal' : 'otherObject';
  return SUBJECTS[post.subject ?? vague].icon;
}
