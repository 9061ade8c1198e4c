import type {ReactNode} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';

import {colors, radius, shadows, space} from '../styles/theme';
import {MaybeTouchable} from './MaybeTouchable';

interface Props {
  children: ReactNode;
  onPress?: () => void;
  label?: string;
  /** `bare` has no padding, for content that reaches the edges. */
  variant?: 'list' | 'detail' | 'bare';
  style?: StyleProp<ViewStyle>;
}

export function Card({variant = 'list', style, ...rest}: Props) {
  return (
    <MaybeTouchable {...rest} style={[styles.card, styles[variant], style]} />
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.card,
    backgroundColor: colors.ground,
  },
  list: {padding: space.lg, gap: space.sm},
  detail: {
    padding: space.lg + space.xs,
    gap: space.sm,
    borderRadius: radius.detail,
  },
  bare: {},
});
