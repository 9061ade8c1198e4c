import type {FieldValues} from 'react-hook-form';

import {TextBox, type TextOptions} from './TextBox';
import {useField, type FieldProps} from './useField';

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: FieldProps<Values, Output> & TextOptions) {
  const {value, onChange, ...field} = useField(control, name);
  return (
    <TextBox
      {...rest}
      {...field}
      value={String(value ?? '')}
      onChangeText={onChange}
    />
  );
}
