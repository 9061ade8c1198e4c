import type {Ref} from 'react';
import {Platform, StyleSheet, View} from 'react-native';

import {layout} from '../styles/layout';
import {colors, radius, sizes, space, type Tone} from '../styles/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  /** Without it the chip is a plain tag. */
  onPress?: () => void;
  selected?: boolean;
  icon?: IconName;
  tone?: Tone;
  role?: 'button' | 'radio' | 'checkbox';
  disabled?: boolean;
  ref?: Ref<View>;
}

/** Browsers call a toggled button "pressed"; phones call it "selected". */
const TOGGLED = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

export function Chip({
  label,
  onPress,
  selected,
  icon,
  tone,
  role = 'button',
  disabled,
  ref,
}: Props) {
  const shownTone = selected ? 'title' : (tone ?? 'body');
  const pill = (
    <View style={[styles.pill, selected && styles.selected]}>
      {icon && <Icon name={icon} size={18} tone={shownTone} />}
      <Text
        variant={selected || tone ? 'label' : 'secondary'}
        tone={shownTone}
        style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
  if (!onPress) {
    return pill;
  }
  return (
    <Touchable
      ref={ref}
      role={role}
      {...{[role === 'button' ? TOGGLED : 'aria-checked']: selected}}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}>
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.target,
    maxWidth: '100%',
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
  pill: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.target,
    maxWidth: '100%',
    marginVertical: 'auto',
    paddingHorizontal: space.md + 2,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.chip,
  },
  selected: {backgroundColor: colors.accent},
});
