import type {FieldValues} from 'react-hook-form';

import {MomentField} from './MomentField';
import {TimeInput} from './TimeInput';
import type {FieldProps} from './useField';

export function TimeField<Values extends FieldValues, Output>(
  field: FieldProps<Values, Output>,
) {
  return (
    <MomentField<Values, Output, number> {...field}>
      {input => <TimeInput {...input} />}
    </MomentField>
  );
}
