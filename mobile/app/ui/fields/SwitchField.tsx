import type {FieldValues} from 'react-hook-form';
import {View} from 'react-native';

import {SwitchRow} from '../SwitchRow';
import {FieldNote} from './FieldNote';
import {useField, type FieldProps} from './useField';

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  disabled,
}: FieldProps<Values, Output>) {
  const {value, onChange, ref, error} = useField(control, name);
  return (
    <View>
      <SwitchRow
        {...{onChange, ref, disabled}}
        title={label}
        subtitle={hint}
        value={Boolean(value)}
      />
      <FieldNote error={error} />
    </View>
  );
}
