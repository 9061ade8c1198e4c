import {useVillage} from '../../common/useVillage';
import {useNetworkTexts} from '../../locales/network';
import {Chip} from '../../ui/Chip';

interface Props {
  selected: boolean;
  onPress(): void;
}

/** The switch that adds the neighbours to a list. A village with none has no switch. */
export function NearbyChip(props: Props) {
  const t = useNetworkTexts();
  return useVillage().neighbours.length > 0 ? (
    <Chip label={t('nearby')} {...props} />
  ) : null;
}
