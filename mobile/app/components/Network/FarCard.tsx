import {useGo} from '../../navigation/useGo';
import {OutsideCard} from './OutsideCard';
import type {FarVillage} from './useNetwork';
import {useVillageWords} from './useVillageWords';
import {VillageCard} from './VillageCard';

export const keyOf = (village: FarVillage) =>
  'slug' in village ? village.slug : village.id;

export function FarCard({village}: {village: FarVillage}) {
  const go = useGo();
  const words = useVillageWords();
  return 'slug' in village ? (
    <VillageCard
      village={village}
      subtitle={words.whereabouts(village)}
      trailingIcon="chevron-right"
      onPress={() => go.visit(village.slug)}
    />
  ) : (
    <OutsideCard village={village} />
  );
}
