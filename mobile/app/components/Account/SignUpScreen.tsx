import {signUpSchema} from '@village/contract/accounts/schemas';
import {View} from 'react-native';

import {signInWith} from '../../auth/session';
import {FormScreen} from '../../common/forms/FormScreen';
import {useApiForm} from '../../common/forms/useApiForm';
import {useSlug} from '../../common/useSlug';
import {useAccountTexts} from '../../locales/account';
import {useGuestTexts} from '../../locales/guest';
import {useGo} from '../../navigation/useGo';
import {callApi} from '../../services/api/callApi';
import {Button} from '../../ui/Button';
import {TextField} from '../../ui/fields/TextField';
import {Text} from '../../ui/Text';
import {TextLink} from '../../ui/TextLink';
import {NewPasswordField} from './NewPasswordField';

export function SignUpScreen() {
  const t = useAccountTexts();
  const guest = useGuestTexts();
  const go = useGo();
  const slug = useSlug();
  const form = useApiForm({
    schema: signUpSchema,
    defaultValues: {displayName: '', email: '', password: ''},
    submit: body =>
      signInWith(callApi('POST /auth/sign-up', {body, quiet: true})),
    onDone: go.back,
  });
  const {control} = form;

  return (
    <FormScreen
      form={form}
      title={guest('signUp')}
      submitLabel={t('signUpSubmit')}
      askBeforeLeaving={false}
      after={
        <Button
          variant="text"
          label={t('haveAccount')}
          onPress={() => go.replace('SignIn')}
        />
      }>
      <TextField
        control={control}
        name="displayName"
        kind="name"
        label={t('name')}
        hint={t('nameHint')}
      />
      <TextField
        control={control}
        name="email"
        kind="email"
        label={t('email')}
      />
      <NewPasswordField
        control={control}
        name="password"
        label={t('password')}
      />
      <View>
        <Text variant="secondary">{t('acceptsTerms')}</Text>
        <TextLink
          label={t('readTerms')}
          onPress={() => go.open(`/${slug}/legal/terms`)}
        />
      </View>
    </FormScreen>
  );
}
