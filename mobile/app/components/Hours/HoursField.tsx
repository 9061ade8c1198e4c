import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';

import {useHoursTexts} from '../../locales/hours';
import {HoursEditor} from './Editor/HoursEditor';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label?: string;
}

/** Edits an `hours` text, which stays as it is until something is changed. */
export function HoursField<Values extends FieldValues>({
  control,
  name,
  label,
}: Props<Values>) {
  const t = useHoursTexts();
  const {field, fieldState} = useController({control, name});
  return (
    <HoursEditor
      label={label ?? t('hours')}
      value={field.value || null}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
