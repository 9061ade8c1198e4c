import {requestSchema} from '@village/contract/publishers/schemas';
import {useMemo} from 'react';

import {FormScreen} from '../../common/forms/FormScreen';
import {useApiForm} from '../../common/forms/useApiForm';
import {useSlug} from '../../common/useSlug';
import {usePublisherTexts} from '../../locales/publishers';
import type {ScreenProps} from '../../navigation/feature';
import {useGo} from '../../navigation/useGo';
import {callApi} from '../../services/api/callApi';
import {SelectField} from '../../ui/fields/SelectField';
import {TextField} from '../../ui/fields/TextField';
import {showToast} from '../../ui/showToast';
import {Text} from '../../ui/Text';
import {useEntries} from '../Directory/useEntries';
import {MyRequests} from './MyRequests';

export function RequestAccessScreen({
  entryId = '',
}: ScreenProps<'RequestAccess'>) {
  const t = usePublisherTexts();
  const go = useGo();
  const slug = useSlug();
  const entries = useEntries().data?.items;
  const options = useMemo(
    () =>
      (entries ?? []).map(({id, name, address}) => ({
        value: id,
        label: name,
        description: address,
      })),
    [entries],
  );
  const form = useApiForm({
    schema: requestSchema,
    defaultValues: {entryId, message: ''},
    submit: body =>
      callApi('POST /villages/:slug/publisher-requests', {
        params: {slug},
        body,
      }),
    onDone() {
      showToast(t('sent'), {tone: 'success'});
      go.back();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('request')}
      submitLabel={t('send')}
      after={<MyRequests />}>
      <Text>{t('requestIntro')}</Text>
      <SelectField
        control={form.control}
        name="entryId"
        label={t('entry')}
        hint={t('entryHint')}
        options={options}
        searchable
      />
      <TextField
        control={form.control}
        name="message"
        label={t('message')}
        hint={t('messageHint')}
        multiline
      />
    </FormScreen>
  );
}
