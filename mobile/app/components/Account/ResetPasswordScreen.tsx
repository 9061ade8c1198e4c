import {resetPasswordSchema} from '@village/contract/accounts/schemas';

import {signInWith} from '../../auth/session';
import {FormScreen} from '../../common/forms/FormScreen';
import {useApiForm} from '../../common/forms/useApiForm';
import {useAccountTexts} from '../../locales/account';
import type {ScreenProps} from '../../navigation/feature';
import {useGo} from '../../navigation/useGo';
import {callApi} from '../../services/api/callApi';
import {showToast} from '../../ui/showToast';
import {NewPasswordField} from './NewPasswordField';

/** A link cut short has no token, and the server says so like any bad one. */
export function ResetPasswordScreen({
  token = '-',
}: ScreenProps<'ResetPassword'>) {
  const t = useAccountTexts();
  const go = useGo();
  const form = useApiForm({
    schema: resetPasswordSchema,
    defaultValues: {token, password: ''},
    submit: body =>
      signInWith(callApi('POST /auth/reset-password', {body, quiet: true})),
    onDone() {
      showToast(t('passwordChanged'), {tone: 'success'});
      go.home();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('changePassword')}
      askBeforeLeaving={false}>
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('newPassword')}
      />
    </FormScreen>
  );
}
