import type {Ref} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, radius} from '../styles/theme';
import {RowContent, type RowWords} from './RowContent';
import {Touchable} from './Touchable';

interface Props extends RowWords {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  ref?: Ref<View>;
}

/** The whole row is the switch, so the knob is only drawn. */
export function SwitchRow({value, onChange, disabled, ref, ...words}: Props) {
  return (
    <Touchable
      ref={ref}
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}>
      <RowContent {...words}>
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.knob} />
        </View>
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  on: {alignItems: 'flex-end', backgroundColor: colors.accentText},
  knob: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    backgroundColor: colors.ground,
  },
});
