import type {ComponentProps} from 'react';
import type {FieldValues} from 'react-hook-form';

import {useFormTexts} from '../../locales/forms';
import {WriteButton} from '../WriteButton';
import type {ApiForm} from './useApiForm';

interface Props<Values extends FieldValues> {
  form: ApiForm<Values>;
  label?: string;
  variant?: ComponentProps<typeof WriteButton>['variant'];
}

export function SubmitButton<Values extends FieldValues>({
  form,
  label,
  variant,
}: Props<Values>) {
  const t = useFormTexts();
  return (
    <WriteButton
      label={label ?? t('save')}
      variant={variant}
      loading={form.isSending}
      onPress={form.send}
    />
  );
}
