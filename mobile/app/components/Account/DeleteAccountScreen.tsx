import {deleteAccountSchema} from '@village/contract/accounts/schemas';

import {deleteAccount} from '../../auth/session';
import {FormScreen} from '../../common/forms/FormScreen';
import {useApiForm} from '../../common/forms/useApiForm';
import {useAccountTexts} from '../../locales/account';
import {useGo} from '../../navigation/useGo';
import {TextField} from '../../ui/fields/TextField';
import {Notice} from '../../ui/Notice';
import {showToast} from '../../ui/showToast';

export function DeleteAccountScreen() {
  const t = useAccountTexts();
  const go = useGo();
  const form = useApiForm({
    schema: deleteAccountSchema,
    defaultValues: {password: ''},
    submit: deleteAccount,
    onDone() {
      showToast(t('deleted'));
      go.home();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('deleteAccount')}
      submitLabel={t('deleteSubmit')}
      submitVariant="danger"
      askBeforeLeaving={false}>
      <Notice
        tone="danger"
        title={t('deleteTitle')}
        message={t('deleteMessage')}
      />
      <TextField
        control={form.control}
        name="password"
        kind="password"
        label={t('password')}
      />
    </FormScreen>
  );
}
