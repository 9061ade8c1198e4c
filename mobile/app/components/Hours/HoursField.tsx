import type {FieldValues} from 'react-hook-form';

import {useHoursTexts} from '../../locales/hours';
import {useField, type FieldProps} from '../../ui/fields/useField';
import {HoursEditor} from './Editor/HoursEditor';

type Props<Values extends FieldValues, Output> = Pick<
  FieldProps<Values, Output>,
  'control' | 'name'
> & {label?: string};

/** Edits an `hours` text, which stays as it is until something is changed. */
export function HoursField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: Props<Values, Output>) {
  const t = useHoursTexts();
  const {value, onChange, error} = useField(control, name);
  return (
    <HoursEditor
      label={label ?? t('hours')}
      value={(value as string | null) || null}
      onChange={onChange}
      error={error}
    />
  );
}
