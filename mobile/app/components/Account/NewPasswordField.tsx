import {MIN_PASSWORD_LENGTH} from '@village/contract/accounts/user';
import type {FieldValues} from 'react-hook-form';

import {useAccountTexts} from '../../locales/account';
import type {FieldProps} from '../../ui/fields/useField';
import {TextField} from '../../ui/fields/TextField';

export function NewPasswordField<Values extends FieldValues>(
  props: FieldProps<Values>,
) {
  const t = useAccountTexts();
  return (
    <TextField
      kind="newPassword"
      hint={t('passwordHint', {min: MIN_PASSWORD_LENGTH})}
      {...props}
    />
  );
}
