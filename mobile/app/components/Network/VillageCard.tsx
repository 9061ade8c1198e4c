import type {VillageSummary} from '@village/contract/villages/village';
import type {ComponentProps} from 'react';

import {Thumb} from '../../ui/Thumb';
import {ThumbCard} from '../../ui/ThumbCard';

interface Props extends Omit<
  ComponentProps<typeof ThumbCard>,
  'title' | 'thumb'
> {
  village: Pick<VillageSummary, 'name'> & Partial<VillageSummary>;
}

export function VillageCard({village, ...card}: Props) {
  return (
    <ThumbCard
      title={village.name}
      thumb={<Thumb icon="home-group" url={village.pictureUrl} />}
      {...card}
    />
  );
}
