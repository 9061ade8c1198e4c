import {StyleSheet} from 'react-native';

import {sizes, space} from './theme';

export const layout = StyleSheet.create({
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  center: {alignItems: 'center', justifyContent: 'center'},
  row: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  /** Two ends of a line, the second dropping below when they do not fit. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  stack: {gap: space.md},
  gutter: {padding: space.lg, paddingTop: space.md, gap: space.md},
  aboveFab: {paddingBottom: sizes.fabRoom},
  column: {width: '100%', maxWidth: sizes.column, alignSelf: 'center'},
  wideColumn: {width: '100%', maxWidth: sizes.wideColumn, alignSelf: 'center'},
});
