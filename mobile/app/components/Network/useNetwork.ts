import type {
  OutsideVillage,
  PlacedVillage,
} from '@village/contract/network/network';
import {foldName} from '@village/contract/villages/names';
import {useDeferredValue} from 'react';

import {usePages} from '../../services/api/usePages';
import {useRead} from '../../services/api/useRead';

export type FarVillage = PlacedVillage | OutsideVillage;

/** The network as a search narrows it. Neighbours are saved; the server searches the rest. */
export function useNetwork(typed: string) {
  const q = useDeferredValue(typed.trim());
  const wanted = foldName(q);
  const network = useRead('GET /villages/:slug/network');
  const others = usePages('GET /villages/:slug/network/others', {
    query: {q: q || undefined},
    save: !q,
  });
  const matches = ({name, postcode}: FarVillage) =>
    foldName(name).includes(wanted) || Boolean(postcode?.startsWith(wanted));

  const own = network.data?.village;
  const far: FarVillage[] = [
    ...(network.data?.outside.filter(matches) ?? []),
    ...(others.data?.items ?? []),
  ];
  return {
    reading: {
      ...(network.data ? others : network),
      refresh: () =>
        Promise.all([network.refresh(), others.refresh()]).then(() => {}),
    },
    own: own && matches(own) ? own : undefined,
    neighbours: network.data?.neighbours.filter(matches) ?? [],
    far: network.data ? far.sort((a, b) => a.distanceKm - b.distanceKm) : [],
  };
}
