import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';

import {layout} from '../styles/layout';
import {colors, radius, sizes, space, toneColors} from '../styles/theme';
import {useIsCramped} from '../styles/useIsCramped';
import type {Action} from './action';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const TONES = {
  primary: 'title',
  outline: 'accent',
  text: 'accent',
  danger: 'danger',
} as const;

interface Props extends Action {
  variant?: keyof typeof TONES;
  loading?: boolean;
  /** As wide as its label, not as its parent. */
  compact?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading,
  disabled,
  compact,
  accessibilityLabel,
  style,
}: Props) {
  const tone = TONES[variant];
  const isCramped = useIsCramped();
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        styles[variant],
        style,
      ]}>
      {loading ? (
        <ActivityIndicator aria-hidden size={18} color={toneColors[tone]} />
      ) : (
        icon && !isCramped && <Icon name={icon} size={20} tone={tone} />
      )}
      <Text bold center tone={tone} style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: sizes.button,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  compact: {
    alignSelf: 'flex-start',
    minHeight: sizes.target,
  },
  primary: {backgroundColor: colors.accent},
  outline: {
    backgroundColor: colors.ground,
    borderWidth: 1,
    borderColor: colors.accent,
  },
  text: {paddingHorizontal: space.md},
  danger: {
    backgroundColor: colors.ground,
    borderWidth: 1,
    borderColor: colors.danger,
  },
});
