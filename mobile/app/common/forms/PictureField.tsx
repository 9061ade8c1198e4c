import {useController, type FieldValues} from 'react-hook-form';

import {FieldFrame} from '../../ui/fields/FieldFrame';
import type {FieldProps} from '../../ui/fields/useField';
import {PhotoInput} from './PhotoInput';

/** Holds the URL of one picture, or null. */
export function PictureField<Values extends FieldValues>({
  control,
  name,
  ...frame
}: FieldProps<Values>) {
  const {field, fieldState} = useController({control, name});
  return (
    <FieldFrame {...frame} error={fieldState.error?.message}>
      <PhotoInput
        control={control}
        urls={field.value ? [field.value] : []}
        max={1}
        onAdd={field.onChange}
        onRemove={() => field.onChange(null)}
      />
    </FieldFrame>
  );
}
