import {StyleSheet, View} from 'react-native';

import {useUiTexts} from '../locales/ui';
import {layout} from '../styles/layout';
import {colors, radius, sizes, space} from '../styles/theme';
import {Card} from './Card';

export function SkeletonList({count = 5}: {count?: number}) {
  const t = useUiTexts();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={layout.stack}>
      {Array.from({length: count}, (_, index) => (
        <Card key={index} variant="bare" style={styles.card}>
          <View style={[styles.bone, styles.thumb]} />
          <View style={[layout.fill, layout.stack]}>
            <View style={[styles.bone, styles.title]} />
            <View style={[styles.bone, styles.line]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
  },
  bone: {borderRadius: radius.thumb, backgroundColor: colors.chip},
  thumb: {width: sizes.thumb, height: sizes.thumb},
  title: {width: '70%', height: 14},
  line: {width: '45%', height: 12},
});
