import type {FieldValues} from 'react-hook-form';

import {Choices} from './Choices';
import type {Option} from './option';
import {useField, type FieldProps} from './useField';

/** An optional choice is withdrawn by pressing it again. */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: FieldProps<Values, Output> & {options: readonly Option<unknown>[]}) {
  const {value, onChange, ref, error} = useField(control, name);
  return (
    <Choices
      {...rest}
      {...{ref, error}}
      chosen={[value]}
      onPress={pressed =>
        onChange(rest.optional && pressed === value ? null : pressed)
      }
    />
  );
}
