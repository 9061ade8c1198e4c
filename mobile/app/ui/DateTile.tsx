import type {Day} from '@village/contract/api';
import {StyleSheet, View} from 'react-native';

import {formatMonth} from '../common/format';
import {useLanguage} from '../locales/useLanguage';
import {layout} from '../styles/layout';
import {colors, radius, sizes, space} from '../styles/theme';
import {Text} from './Text';

export function DateTile({day}: {day: Day}) {
  const language = useLanguage();
  return (
    <View style={[layout.center, styles.tile]}>
      <Text variant="title" tone="accent">
        {Number(day.slice(8))}
      </Text>
      <Text variant="secondary" tone="accent">
        {formatMonth(day, 'short', language)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignSelf: 'flex-start',
    minWidth: sizes.thumb,
    minHeight: sizes.thumb,
    marginVertical: 'auto',
    padding: space.xs,
    borderRadius: radius.thumb,
    backgroundColor: colors.tint,
  },
});
