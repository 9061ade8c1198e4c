import type {Bustle, PlacedVillage} from '@village/contract/network/network';

import {joinParts} from '../../common/format';
import {useFormat} from '../../common/useFormat';
import {useVillage} from '../../common/useVillage';
import {useNetworkTexts} from '../../locales/network';

export function useVillageWords() {
  const t = useNetworkTexts();
  const format = useFormat(useVillage().clock);
  const counted = (
    key: 'merchants' | 'associations' | 'events' | 'lostAnimals',
    count: number,
  ) => (count > 0 ? t(key, {count}) : null);
  const size = ({merchants, associations}: Bustle) =>
    joinParts(
      counted('merchants', merchants),
      counted('associations', associations),
    );

  return {
    size,
    whereabouts: ({
      distanceKm,
      postcode,
    }: Pick<PlacedVillage, 'distanceKm' | 'postcode'>) =>
      joinParts(format.distance(distanceKm), postcode),
    /** What is going on there, or else what it has to offer. */
    news: (village: PlacedVillage & Bustle) =>
      joinParts(
        format.distance(village.distanceKm),
        joinParts(
          counted('events', village.eventsThisWeek),
          counted('lostAnimals', village.lostAnimals),
        ) || size(village),
      ),
  };
}
