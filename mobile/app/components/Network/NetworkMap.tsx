import {useState} from 'react';
import {View} from 'react-native';

import {useVillage} from '../../common/useVillage';
import {useNetworkTexts} from '../../locales/network';
import {MapView} from '../../services/device/MapView';
import {layout} from '../../styles/layout';
import {FarCard, keyOf} from './FarCard';
import type {useNetwork} from './useNetwork';

export function NetworkMap({
  network: {neighbours, far},
}: {
  network: ReturnType<typeof useNetwork>;
}) {
  const t = useNetworkTexts();
  const here = useVillage();
  const [selectedId, setSelectedId] = useState<string>();
  const villages = [...neighbours, ...far];
  const selected = villages.find(village => keyOf(village) === selectedId);
  const pins = villages.map(village => ({
    id: keyOf(village),
    title: village.name,
    lat: village.lat,
    lng: village.lng,
  }));

  return (
    <>
      <MapView
        pins={pins}
        center={here}
        label={t('map')}
        selectedId={selectedId}
        onPinPress={setSelectedId}
        style={layout.fill}
      />
      {selected && (
        <View style={layout.gutter}>
          <FarCard village={selected} />
        </View>
      )}
    </>
  );
}
