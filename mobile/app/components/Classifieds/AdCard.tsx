import type {Classified} from '@village/contract/classifieds/classified';

import {joinParts} from '../../common/format';
import {PostCard} from '../Posts/PostCard';
import {usePostStatus} from '../Posts/usePostStatus';
import {useAdLabels} from './useAdLabels';

export function AdCard({ad}: {ad: Classified}) {
  const {category, price} = useAdLabels(ad);
  const {age} = usePostStatus(ad);
  return (
    <PostCard
      post={ad}
      subtitle={joinParts(category, age)}
      status={price ? {text: price, tone: 'accent'} : null}
    />
  );
}
