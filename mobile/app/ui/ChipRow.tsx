import {Children, isValidElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {layout} from '../styles/layout';
import {useIsDesktop} from '../styles/useIsDesktop';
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

export function ChipRow({children, label, role = 'group', ...props}: Props) {
  const wrap = useIsDesktop() || props.wrap;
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
