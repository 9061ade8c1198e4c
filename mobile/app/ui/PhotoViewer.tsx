import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useUiTexts} from '../locales/ui';
import {layout} from '../styles/layout';
import {colors, space} from '../styles/theme';
import {IconButton} from './IconButton';
import {Overlay} from './Overlay';
import {Pager} from './Pager';
import {Picture} from './Picture';
import {Zoomable} from './Zoomable';

interface Props {
  urls: readonly string[];
  /** The photo to open on; null when closed. */
  index: number | null;
  onClose: () => void;
}

export function PhotoViewer({urls, index, onClose}: Props) {
  const t = useUiTexts();
  const insets = useSafeAreaInsets();
  return (
    <Overlay visible={index !== null} title={t('photos')} onClose={onClose}>
      <View
        style={[
          styles.room,
          {paddingTop: insets.top, paddingBottom: insets.bottom},
        ]}>
        <IconButton
          icon="close"
          tone="inverse"
          label={t('close')}
          onPress={onClose}
          style={styles.close}
        />
        <Pager
          urls={urls}
          firstIndex={index ?? 0}
          style={layout.fill}
          renderPhoto={(url, label) => (
            <Zoomable>
              <Picture
                url={url}
                alt={label}
                fit="contain"
                style={layout.fill}
              />
            </Zoomable>
          )}
        />
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  room: {flex: 1, backgroundColor: colors.darkroom},
  close: {alignSelf: 'flex-end', margin: space.xs},
});
