import type {Day} from '@village/contract/api';
import type {FieldValues} from 'react-hook-form';

import {DayInput} from './DayInput';
import {MomentField} from './MomentField';
import type {DayRange} from './momentInput';
import type {FieldProps} from './useField';

export function DayField<Values extends FieldValues, Output>({
  min,
  max,
  ...field
}: FieldProps<Values, Output> & DayRange) {
  return (
    <MomentField<Values, Output, Day> {...field}>
      {input => <DayInput {...input} min={min} max={max} />}
    </MomentField>
  );
}
