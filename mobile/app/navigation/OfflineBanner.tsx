import type {Clock} from '@village/contract/time/clock';
import {StyleSheet, View} from 'react-native';

import {useFormat} from '../common/useFormat';
import {useNow} from '../common/useNow';
import {useCommonTexts} from '../locales/common';
import {colors, space} from '../styles/theme';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';

interface Props {
  clock?: Clock;
  /** The date of the oldest data on the screen. */
  savedAt?: number;
}

const UTC: Clock = [];

export function OfflineBanner({clock = UTC, savedAt}: Props) {
  const t = useCommonTexts();
  const format = useFormat(clock);
  const now = useNow();
  const ago =
    savedAt && format.ago(new Date(Math.min(savedAt, now)).toISOString(), now);

  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off-outline" tone="inverse" size={20} />
      <View style={styles.texts}>
        <Text variant="label" tone="inverse">
          {t('offline')}
        </Text>
        {ago ? (
          <Text variant="caption" tone="inverse">
            {t('savedAgo', {ago})}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.body,
  },
  texts: {flex: 1},
});
