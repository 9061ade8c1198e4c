import type {Deal} from '@village/contract/deals/deal';

import {useGo} from '../../navigation/useGo';
import {Excerpt} from '../../ui/Excerpt';
import {Thumb} from '../../ui/Thumb';
import {ThumbCard} from '../../ui/ThumbCard';
import {useDealStatus} from './useDealStatus';

interface Props {
  deal: Deal;
  /** In place of opening its detail. */
  onPress?(): void;
}

export function DealCard({deal, onPress}: Props) {
  const go = useGo();
  return (
    <ThumbCard
      title={deal.title}
      subtitle={deal.entryName}
      status={useDealStatus(deal)}
      thumb={
        <Thumb icon="tag-heart-outline" url={deal.entryLogoUrl} fit="contain" />
      }
      onPress={onPress ?? (() => go.push('Deal', {id: deal.id}))}>
      {deal.conditions !== '' && <Excerpt>{deal.conditions}</Excerpt>}
    </ThumbCard>
  );
}
