import type {ReactNode, Ref} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  /** Read aloud in place of the text inside. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

export function Touchable({role = 'button', label, style, ...rest}: Props) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      {...rest}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.45},
});
