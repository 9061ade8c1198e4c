import {forgottenPasswordSchema} from '@village/contract/accounts/schemas';
import {useState} from 'react';

import {FormScreen} from '../../common/forms/FormScreen';
import {useApiForm} from '../../common/forms/useApiForm';
import {useAccountTexts} from '../../locales/account';
import {useGo} from '../../navigation/useGo';
import {callApi} from '../../services/api/callApi';
import {TextField} from '../../ui/fields/TextField';
import {Notice} from '../../ui/Notice';
import {Text} from '../../ui/Text';

export function ForgottenPasswordScreen() {
  const t = useAccountTexts();
  const go = useGo();
  const [byEmail, setByEmail] = useState<boolean>();
  const form = useApiForm({
    schema: forgottenPasswordSchema,
    defaultValues: {email: ''},
    submit: body =>
      callApi('POST /auth/forgotten-password', {body, quiet: true}),
    onDone: reply => setByEmail(reply.byEmail),
  });

  const answer = byEmail ? (
    <Notice tone="success" title={t('linkSentTitle')} message={t('linkSent')} />
  ) : (
    <Notice
      title={t('askTownHallTitle')}
      message={t('askTownHall')}
      action={{label: t('townHallContact'), onPress: () => go.push('About')}}
    />
  );

  return (
    <FormScreen
      form={form}
      title={t('forgottenTitle')}
      submitLabel={t('askLink')}
      askBeforeLeaving={false}
      after={byEmail !== undefined && answer}>
      <Text>{t('forgottenIntro')}</Text>
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('email')}
        onSubmit={form.send}
      />
    </FormScreen>
  );
}
