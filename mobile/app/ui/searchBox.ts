import {StyleSheet} from 'react-native';

import {colors, radius, sizes, space} from '../styles/theme';

export const searchBox = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.target,
    paddingLeft: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.field,
  },
}).box;
