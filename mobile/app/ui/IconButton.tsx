import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';

import {layout} from '../styles/layout';
import {colors, radius, sizes, type Tone} from '../styles/theme';
import type {Action} from './action';
import {Badge} from './Badge';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

const TONES = {
  plain: 'title',
  tinted: 'accent',
  filled: 'title',
  overlay: 'inverse',
} as const;

interface Props extends Action {
  icon: IconName;
  variant?: keyof typeof TONES;
  tone?: Tone;
  badge?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone = TONES[variant],
  badge = 0,
  disabled,
  style,
}: Props) {
  return (
    <Touchable
      label={badge > 0 ? `${label} (${badge})` : label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[layout.center, styles.button, styles[variant], style]}>
      <Icon name={icon} tone={tone} size={variant === 'plain' ? 26 : 22} />
      <Badge count={badge} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: radius.pill,
  },
  plain: {},
  tinted: {backgroundColor: colors.tint},
  filled: {backgroundColor: colors.accent},
  overlay: {backgroundColor: colors.scrim},
  badge: {position: 'absolute', top: 2, right: 0},
});
