import {joinParts} from '../../common/format';
import {useFormat} from '../../common/useFormat';
import {useVillage} from '../../common/useVillage';

/** "Pont-des-Saules · 4 km" for a neighbour's slug, and null for the screen's own village. */
export function useVillageLabel(): (slug: string) => string | null {
  const {neighbours, clock} = useVillage();
  const format = useFormat(clock);
  return slug => {
    const neighbour = neighbours.find(other => other.slug === slug);
    return neighbour
      ? joinParts(neighbour.name, format.distance(neighbour.distanceKm))
      : null;
  };
}
