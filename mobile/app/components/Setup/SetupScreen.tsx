import {useEffect} from 'react';

import {signInWith} from '../../auth/session';
import {FormScreen} from '../../common/forms/FormScreen';
import {useApiForm} from '../../common/forms/useApiForm';
import {chooseHome} from '../../common/homeVillage';
import {useAccountTexts} from '../../locales/account';
import {useSetupTexts} from '../../locales/setup';
import type {ScreenProps} from '../../navigation/feature';
import {useGo} from '../../navigation/useGo';
import {callApi} from '../../services/api/callApi';
import {webUrl} from '../../services/api/urls';
import {TextField} from '../../ui/fields/TextField';
import {Section} from '../../ui/Section';
import {showToast} from '../../ui/showToast';
import {Text} from '../../ui/Text';
import {NewPasswordField} from '../Account/NewPasswordField';
import {setupFormSchema, slugFrom, toSetup} from './setupForm';

/** A link cut short has no token, and the server says so like any bad one. */
export function SetupScreen({token = '-'}: ScreenProps<'Setup'>) {
  const t = useSetupTexts();
  const account = useAccountTexts();
  const go = useGo();
  const form = useApiForm({
    schema: setupFormSchema,
    defaultValues: {
      token,
      village: {name: '', slug: '', postcode: '', insee: ''},
      position: '',
      operator: {displayName: t('defaultName'), email: '', password: ''},
    },
    toInput: toSetup,
    async submit(body) {
      await signInWith(callApi('POST /setup', {body, quiet: true}));
      return body.village.slug;
    },
    onDone(slug) {
      chooseHome(slug);
      go.home();
      go.push('Console', {slug});
      showToast(t('done'), {tone: 'success'});
    },
  });
  const {control, setValue} = form;
  const [name, slug] = form.watch(['village.name', 'village.slug']);

  useEffect(() => setValue('village.slug', slugFrom(name)), [name, setValue]);

  return (
    <FormScreen form={form} title={t('title')} submitLabel={t('submit')}>
      <Text>{t('intro')}</Text>
      <Section title={t('village')} />
      <TextField control={control} name="village.name" label={t('name')} />
      <TextField
        control={control}
        name="village.slug"
        kind="url"
        label={t('slug')}
        hint={slug && t('slugHint', {url: webUrl(`/${slug}`)})}
      />
      <TextField
        control={control}
        name="village.postcode"
        kind="digits"
        label={t('postcode')}
        optional
      />
      <TextField
        control={control}
        name="village.insee"
        kind="code"
        label={t('insee')}
        hint={t('inseeHint')}
      />
      <TextField
        control={control}
        name="position"
        label={t('position')}
        hint={t('positionHint')}
        placeholder="47.7296, 0.5728"
      />
      <Section title={t('account')} />
      <TextField
        control={control}
        name="operator.displayName"
        label={t('displayName')}
      />
      <TextField
        control={control}
        name="operator.email"
        kind="email"
        label={account('email')}
      />
      <NewPasswordField
        control={control}
        name="operator.password"
        label={account('password')}
      />
    </FormScreen>
  );
}
