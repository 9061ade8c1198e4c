import {memo, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {ReadingView} from '../../common/ReadingView';
import {useVillage} from '../../common/useVillage';
import {useDirectoryTexts} from '../../locales/directory';
import {MapView} from '../../services/device/MapView';
import {layout} from '../../styles/layout';
import {space} from '../../styles/theme';
import {Notice} from '../../ui/Notice';
import {EntryCard} from './EntryCard';
import type {FilterProps} from './filters';
import {pinsOf} from './pins';
import {ResultsHeader} from './ResultsHeader';
import {useDirectory} from './useDirectory';

/** Each pin is a native view, and thousands of them freeze a phone. */
const MOST_PINS = 300;

export const DirectoryMap = memo(function Results(props: FilterProps) {
  const t = useDirectoryTexts();
  const village = useVillage();
  const directory = useDirectory(props.filters);
  const {results} = directory;
  const pins = useMemo(() => pinsOf(results).slice(0, MOST_PINS), [results]);
  const [selectedId, setSelectedId] = useState<string>();
  const selected = results.find(entry => entry.id === selectedId);
  const unplaced = results.length - pins.length;

  return (
    <ReadingView reading={directory.reading}>
      {() => (
        <>
          <View style={styles.header}>
            <ResultsHeader {...props} directory={directory} />
          </View>
          <MapView
            pins={pins}
            center={village}
            label={t('map')}
            selectedId={selectedId}
            onPinPress={setSelectedId}
            style={layout.fill}
          />
          <View style={styles.overlay}>
            {selected && <EntryCard entry={selected} />}
            {!selected && unplaced > 0 && (
              <Notice message={t('unplaced', {count: unplaced})} />
            )}
          </View>
        </>
      )}
    </ReadingView>
  );
});

const styles = StyleSheet.create({
  header: {paddingHorizontal: space.lg, paddingVertical: space.xs},
  // Leaves the map provider's credit in sight.
  overlay: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: space.xxl,
  },
});
