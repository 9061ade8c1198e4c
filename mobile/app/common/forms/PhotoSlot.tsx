import {StyleSheet, View} from 'react-native';

import {useFormTexts} from '../../locales/forms';
import {layout} from '../../styles/layout';
import {colors, radius, sizes, space} from '../../styles/theme';
import {Icon} from '../../ui/Icon';
import {IconButton} from '../../ui/IconButton';
import {Picture} from '../../ui/Picture';
import {Spinner} from '../../ui/Spinner';
import {Touchable} from '../../ui/Touchable';

interface Props {
  number: number;
  url: string;
  isSending?: boolean;
  /** Set when its upload has failed. */
  onRetry?(): void;
  onRemove(): void;
}

const SIDE = 112;

export function PhotoSlot({number, url, isSending, onRetry, onRemove}: Props) {
  const t = useFormTexts();
  return (
    <View aria-busy={isSending} style={styles.slot}>
      <Picture
        url={url}
        thumbnail
        alt={t('photo', {number})}
        style={[styles.picture, (isSending || onRetry) && styles.faded]}
      />
      {isSending && (
        <View style={[StyleSheet.absoluteFill, layout.center]}>
          <Spinner />
        </View>
      )}
      {onRetry && (
        <View style={styles.retry}>
          <IconButton
            icon="refresh"
            variant="filled"
            label={t('retryPhoto', {number})}
            onPress={onRetry}
          />
        </View>
      )}
      <Touchable
        label={t('removePhoto', {number})}
        onPress={() => onRemove()}
        style={styles.remove}>
        <View style={styles.disc}>
          <Icon name="close" size={18} tone="inverse" />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {
    borderRadius: radius.thumb,
    overflow: 'hidden',
    backgroundColor: colors.tint,
  },
  picture: {width: SIDE, height: SIDE},
  faded: {opacity: 0.35},
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    width: sizes.target,
    height: sizes.target,
    padding: space.xs,
  },
  disc: {
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
  retry: {position: 'absolute', bottom: 0, left: 0},
});
