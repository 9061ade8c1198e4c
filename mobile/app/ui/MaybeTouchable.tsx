import type {ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import {Touchable} from './Touchable';

interface Props {
  onPress?: () => void;
  label?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button when it has something to do, a plain box otherwise. */
export function MaybeTouchable({onPress, label, disabled, ...rest}: Props) {
  return onPress ? (
    <Touchable onPress={onPress} label={label} disabled={disabled} {...rest} />
  ) : (
    <View {...rest} />
  );
}
