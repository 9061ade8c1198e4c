import {View} from 'react-native';

import {colors, sizes, typography} from '../../styles/theme';
import {box} from './box';
import type {DayRange, MomentInputProps} from './momentInput';

interface Props extends MomentInputProps<string>, DayRange {
  type: 'date' | 'time';
}

const INPUT = {
  flex: 1,
  minWidth: 0,
  minHeight: sizes.target,
  padding: 0,
  border: 0,
  background: 'none',
  color: colors.title,
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
};

export function BrowserPicker({
  label,
  value,
  onChange,
  invalid,
  ...input
}: Props) {
  return (
    <View
      style={[
        box.frame,
        invalid && box.invalid,
        input.disabled && box.disabled,
      ]}>
      <input
        {...input}
        aria-label={label}
        aria-invalid={invalid}
        value={value ?? ''}
        onChange={event => onChange(event.target.value || null)}
        style={INPUT}
      />
    </View>
  );
}
