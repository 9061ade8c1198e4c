import {Children, isValidElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {layout} from '../styles/layout';
import {Rail} from './Rail';

interface Props {
  children: ReactNode;
  wrap?: boolean;
  label?: string;
  role?: 'group' | 'radiogroup';
}

function isPressable(chip: ReactNode) {
  return isValidElement<{onPress?: unknown}>(chip) && !!chip.props.onPress;
}

export function ChipRow({children, wrap, label, role = 'group'}: Props) {
  // A chip to press is taller than it looks, which already parts the lines.
  const isSpaced = Children.toArray(children).some(isPressable);
  return (
    <View
      role={role}
      aria-label={label}
      style={wrap && [layout.wrap, isSpaced && styles.tight]}>
      {wrap ? children : <Rail>{children}</Rail>}
    </View>
  );
}

const styles = StyleSheet.create({tight: {rowGap: 0}});
