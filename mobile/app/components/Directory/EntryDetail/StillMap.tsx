import {StyleSheet} from 'react-native';

import {useEntryTexts} from '../../../locales/entry';
import {canShowMap} from '../../../services/device/mapSupport';
import {MapView} from '../../../services/device/MapView';
import {radius} from '../../../styles/theme';
import {pinsOf} from '../pins';
import type {SectionProps} from './sectionProps';

export function StillMap({entry}: SectionProps) {
  const t = useEntryTexts();
  const [pin] = pinsOf([entry]);
  return (
    canShowMap &&
    pin && (
      <MapView
        still
        pins={[pin]}
        center={pin}
        label={t('mapOf', {name: entry.name})}
        style={styles.map}
      />
    )
  );
}

const styles = StyleSheet.create({
  map: {aspectRatio: 2, borderRadius: radius.detail, overflow: 'hidden'},
});
