import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {layout} from '../styles/layout';
import {colors, sizes, space} from '../styles/theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props<Value> {
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentTabs<Value extends string>({
  options,
  value,
  onChange,
  style,
}: Props<Value>) {
  return (
    <View role="tablist" style={[styles.tabs, style]}>
      {options.map(option => {
        const isActive = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isActive}
            onPress={() => onChange(option.value)}
            style={[layout.center, styles.tab]}>
            <Text center bold={isActive} tone={isActive ? 'accent' : 'muted'}>
              {option.label}
            </Text>
            <View style={[styles.line, isActive && styles.activeLine]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {flexDirection: 'row', flexWrap: 'wrap'},
  tab: {
    flexGrow: 1,
    minHeight: sizes.target,
    maxWidth: '100%',
    padding: space.sm,
  },
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 1,
    backgroundColor: colors.hairline,
  },
  activeLine: {height: 2, backgroundColor: colors.accent},
});
