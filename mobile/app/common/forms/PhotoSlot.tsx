import {StyleSheet, View} from 'react-native';

import {useFormTexts} from '../../locales/forms';
import {layout} from '../../styles/layout';
import {colors, radius} from '../../styles/theme';
import {IconButton} from '../../ui/IconButton';
import {Picture} from '../../ui/Picture';
import {Spinner} from '../../ui/Spinner';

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
      <View style={styles.remove}>
        <IconButton
          icon="close"
          variant="overlay"
          label={t('removePhoto', {number})}
          onPress={onRemove}
        />
      </View>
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
  remove: {position: 'absolute', top: 0, right: 0},
  retry: {position: 'absolute', bottom: 0, left: 0},
});
