import type {Instant} from '@village/contract/api';
import type {Clock} from '@village/contract/time/clock';
import type {FieldValues} from 'react-hook-form';

import {InstantInput} from './InstantInput';
import {MomentField} from './MomentField';
import type {FieldProps} from './useField';

export function InstantField<Values extends FieldValues, Output>({
  clock,
  ...field
}: FieldProps<Values, Output> & {clock: Clock}) {
  return (
    <MomentField<Values, Output, Instant> {...field}>
      {input => <InstantInput {...input} clock={clock} />}
    </MomentField>
  );
}
