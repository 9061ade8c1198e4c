import type {FieldValues} from 'react-hook-form';

import {Choices} from './Choices';
import type {Option} from './option';
import {useField, type FieldProps} from './useField';

export function MultiChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: FieldProps<Values, Output> & {options: readonly Option<unknown>[]}) {
  const {value, onChange, ref, error} = useField(control, name);
  const chosen: unknown[] = Array.isArray(value) ? value : [];
  const toggle = (pressed: unknown) =>
    onChange(
      chosen.includes(pressed)
        ? chosen.filter(other => other !== pressed)
        : [...chosen, pressed],
    );
  return (
    <Choices {...rest} {...{ref, error, chosen}} multiple onPress={toggle} />
  );
}
