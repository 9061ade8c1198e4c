import type {Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';

import {colors, sizes, space, typography} from '../styles/theme';

/** Typed text in the app's face, for a box that draws its own frame. */
export function BareInput(props: TextInputProps & {ref?: Ref<TextInput>}) {
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      selectionColor={colors.accent}
      maxFontSizeMultiplier={2}
      {...props}
      style={[styles.input, props.style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    paddingVertical: space.md,
    paddingHorizontal: 0,
    // No line height: iOS would push a single line off centre.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.title,
  },
});
