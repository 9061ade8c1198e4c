import type {FieldValues} from 'react-hook-form';

import {SelectInput, type SelectOptions} from './SelectInput';
import {useField, type FieldProps} from './useField';

interface Choices extends SelectOptions<unknown> {
  /** Offers null under this name. */
  noneLabel?: string;
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  noneLabel,
  ...rest
}: FieldProps<Values, Output> & Choices) {
  const {value, onChange, ref, error} = useField(control, name);
  const none = noneLabel ? [{value: null, label: noneLabel}] : [];
  return (
    <SelectInput
      {...rest}
      {...{value, onChange, ref, error}}
      options={[...none, ...options]}
    />
  );
}
