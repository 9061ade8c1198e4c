import {newPasswordSchema} from '@village/contract/accounts/schemas';

import {signInWith} from '../../auth/session';
import {FormScreen} from '../../common/forms/FormScreen';
import {useApiForm} from '../../common/forms/useApiForm';
import {useAccountTexts} from '../../locales/account';
import {useGo} from '../../navigation/useGo';
import {callApi} from '../../services/api/callApi';
import {TextField} from '../../ui/fields/TextField';
import {showToast} from '../../ui/showToast';
import {Text} from '../../ui/Text';
import {NewPasswordField} from './NewPasswordField';

export function ChangePasswordScreen() {
  const t = useAccountTexts();
  const go = useGo();
  const form = useApiForm({
    schema: newPasswordSchema,
    defaultValues: {password: '', newPassword: ''},
    submit: body =>
      signInWith(callApi('PUT /me/password', {body, quiet: true})),
    onDone() {
      showToast(t('passwordChanged'), {tone: 'success'});
      go.back();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('changePassword')}
      askBeforeLeaving={false}>
      <TextField
        control={form.control}
        name="password"
        kind="password"
        label={t('currentPassword')}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label={t('newPassword')}
      />
      <Text variant="secondary">{t('otherDevices')}</Text>
    </FormScreen>
  );
}
