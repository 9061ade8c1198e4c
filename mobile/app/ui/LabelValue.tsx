import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {layout} from '../styles/layout';
import {sizes, space} from '../styles/theme';
import {useIsCramped} from '../styles/useIsCramped';
import {useTextScale} from '../styles/useTextScale';
import {MaybeTouchable} from './MaybeTouchable';
import {Text} from './Text';

interface Props {
  label: string;
  value?: string | null;
  children?: ReactNode;
  bold?: boolean;
  onPress?: () => void;
}

/** Holds “Aujourd’hui” on one line. */
const NARROWEST_LABEL = 86;

export function LabelValue({label, value, children, bold, onPress}: Props) {
  const isBeside = !useIsCramped();
  const minWidth = NARROWEST_LABEL * useTextScale();
  return (
    <MaybeTouchable onPress={onPress} style={onPress && styles.target}>
      <View style={isBeside && styles.line}>
        <Text
          variant="label"
          tone="muted"
          style={isBeside && [styles.label, {minWidth}]}>
          {label}
        </Text>
        <View style={isBeside && layout.fill}>
          {value ? (
            <Text
              bold={bold}
              tone={onPress ? 'accent' : 'title'}
              selectable={!onPress}>
              {value}
            </Text>
          ) : null}
          {children}
        </View>
      </View>
    </MaybeTouchable>
  );
}

const styles = StyleSheet.create({
  // Reaches into the card's gaps, to keep the rows evenly spaced.
  target: {
    justifyContent: 'center',
    minHeight: sizes.target,
    marginVertical: -space.sm,
    paddingVertical: space.sm,
  },
  line: {flexDirection: 'row', gap: space.md, paddingVertical: 2},
  label: {width: '29%', maxWidth: 160, paddingTop: 2},
});
