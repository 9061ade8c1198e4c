import {StyleSheet} from 'react-native';

import {colors, radius, sizes, space} from '../../styles/theme';

/** The outline that every typed or picked value sits in. */
export const box = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.button,
    paddingHorizontal: space.md + 2,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.card,
    backgroundColor: colors.ground,
  },
  focused: {borderColor: colors.accentText},
  invalid: {borderColor: colors.danger, backgroundColor: colors.dangerTint},
  disabled: {borderColor: colors.hairline, backgroundColor: colors.field},
});
