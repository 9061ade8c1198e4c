import type {Classified} from '@village/contract/classifieds/classified';

import {useVillage} from '../../common/useVillage';
import {Chip} from '../../ui/Chip';
import {ContactActions} from '../Posts/ContactActions';
import {PostSummary} from '../Posts/PostSummary';
import {useAdLabels} from './useAdLabels';

export function AdDetail({ad}: {ad: Classified}) {
  const {category, price} = useAdLabels(ad);
  const village = useVillage();
  return (
    <>
      <PostSummary
        post={ad}
        facts={village.name}
        tags={
          <>
            {price && <Chip label={price} tone="accent" />}
            <Chip label={category} />
          </>
        }
      />
      <ContactActions post={ad} />
    </>
  );
}
