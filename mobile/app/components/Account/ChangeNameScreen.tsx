import {profileSchema} from '@village/contract/accounts/schemas';

import {receiveUser} from '../../auth/account';
import {useUser} from '../../auth/useUser';
import {FormScreen} from '../../common/forms/FormScreen';
import {useApiForm} from '../../common/forms/useApiForm';
import {useAccountTexts} from '../../locales/account';
import {useGo} from '../../navigation/useGo';
import {callApi} from '../../services/api/callApi';
import {TextField} from '../../ui/fields/TextField';

export function ChangeNameScreen() {
  const t = useAccountTexts();
  const go = useGo();
  const user = useUser();
  const form = useApiForm({
    schema: profileSchema,
    defaultValues: {displayName: user?.displayName ?? ''},
    submit: body => callApi('PATCH /me', {body}).then(receiveUser),
    onDone: go.back,
  });

  return (
    <FormScreen form={form} title={t('changeName')}>
      <TextField
        control={form.control}
        name="displayName"
        kind="name"
        label={t('name')}
        hint={t('nameHint')}
        onSubmit={form.send}
      />
    </FormScreen>
  );
}
