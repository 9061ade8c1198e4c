import {useCallback} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';

import type {FrameProps} from './FieldFrame';
import {useFocusable, type Focusable} from './useFocusable';

export interface FieldProps<
  Values extends FieldValues,
  Output = Values,
> extends Omit<FrameProps, 'error'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  disabled?: boolean;
}

/** Binds an input to its form; `ref` lets the form focus the first refused field. */
export function useField<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPath<Values>,
) {
  const {field, fieldState} = useController({control, name});
  const {onChange, onBlur, ref: register} = field;
  const focusable = useFocusable();
  const ref = useCallback(
    (input: Focusable | null) => register(input && focusable(input)),
    [focusable, register],
  );
  const value: unknown = field.value ?? null;
  return {value, onChange, onBlur, ref, error: fieldState.error?.message};
}
