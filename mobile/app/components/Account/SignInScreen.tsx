import {credentialsSchema} from '@village/contract/accounts/schemas';

import {signInWith} from '../../auth/session';
import {useHasExpired} from '../../auth/useHasExpired';
import {FormScreen} from '../../common/forms/FormScreen';
import {useApiForm} from '../../common/forms/useApiForm';
import {useAccountTexts} from '../../locales/account';
import {useGuestTexts} from '../../locales/guest';
import {useGo} from '../../navigation/useGo';
import {callApi} from '../../services/api/callApi';
import {Button} from '../../ui/Button';
import {TextField} from '../../ui/fields/TextField';
import {Notice} from '../../ui/Notice';

export function SignInScreen() {
  const t = useAccountTexts();
  const guest = useGuestTexts();
  const go = useGo();
  const hasExpired = useHasExpired();
  const form = useApiForm({
    schema: credentialsSchema,
    defaultValues: {email: '', password: ''},
    submit: body =>
      signInWith(callApi('POST /auth/sign-in', {body, quiet: true})),
    onDone: go.back,
  });

  return (
    <FormScreen
      form={form}
      title={t('signInTitle')}
      submitLabel={guest('signIn')}
      askBeforeLeaving={false}
      after={
        <>
          <Button
            variant="outline"
            label={guest('signUp')}
            onPress={() => go.replace('SignUp')}
          />
          <Button
            variant="text"
            label={t('forgotten')}
            onPress={() => go.push('ForgottenPassword')}
          />
        </>
      }>
      {hasExpired && <Notice message={t('expired')} />}
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('email')}
        onSubmit={() => form.setFocus('password')}
      />
      <TextField
        control={form.control}
        name="password"
        kind="password"
        label={t('password')}
        onSubmit={form.send}
      />
    </FormScreen>
  );
}
