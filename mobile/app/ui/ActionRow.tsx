import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {space} from '../styles/theme';

export function ActionRow({children}: {children: ReactNode}) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.xs,
    rowGap: space.md,
    paddingVertical: space.xs,
  },
});
