import type {Entry} from '@village/contract/directory/entry';
import {
  CORRECTABLE_FIELDS,
  LONGEST_NOTE,
  differences,
  pickFields,
} from '@village/contract/upkeep/correction';
import {correctionSchema} from '@village/contract/upkeep/schemas';
import {formatPhone} from '@village/contract/validation/phone';
import {useMemo} from 'react';

import {FormScreen} from '../../common/forms/FormScreen';
import {useApiForm} from '../../common/forms/useApiForm';
import {useUpkeepTexts} from '../../locales/upkeep';
import {useGo} from '../../navigation/useGo';
import {callApi} from '../../services/api/callApi';
import {SwitchField} from '../../ui/fields/SwitchField';
import {TextField} from '../../ui/fields/TextField';
import {showToast} from '../../ui/showToast';
import {Text} from '../../ui/Text';
import {HoursField} from '../Hours/HoursField';

export function SuggestForm({entry}: {entry: Entry}) {
  const t = useUpkeepTexts();
  const go = useGo();
  const values = useMemo(
    () => ({
      changes: {
        ...pickFields(entry, CORRECTABLE_FIELDS),
        phone: entry.phone && formatPhone(entry.phone),
      },
      isGone: false,
      note: '',
    }),
    [entry],
  );
  const form = useApiForm({
    schema: correctionSchema,
    values,
    toInput: ({changes, isGone, note}) => ({
      changes: isGone ? {active: false} : differences(values.changes, changes),
      note,
    }),
    submit: body =>
      callApi('POST /villages/:slug/entries/:id/corrections', {
        params: {slug: entry.village, id: entry.id},
        body,
      }),
    onDone: () => {
      go.back();
      showToast(t('sent'), {tone: 'success'});
    },
  });
  const {control} = form;

  return (
    <FormScreen form={form} title={t('reportError')} submitLabel={t('send')}>
      <Text tone="body">{t('suggestIntro')}</Text>
      <SwitchField control={control} name="isGone" label={t('gone')} />
      {!form.watch('isGone') && (
        <>
          <TextField control={control} name="changes.name" label={t('name')} />
          <TextField
            control={control}
            name="changes.phone"
            label={t('phone')}
            kind="phone"
          />
          <TextField
            control={control}
            name="changes.address"
            label={t('address')}
          />
          <HoursField control={control} name="changes.hours" />
          <TextField
            control={control}
            name="changes.website"
            label={t('website')}
            kind="url"
          />
          <TextField
            control={control}
            name="changes.email"
            label={t('email')}
            kind="email"
          />
        </>
      )}
      <TextField
        control={control}
        name="note"
        label={t('note')}
        maxLength={LONGEST_NOTE}
        multiline
        optional
      />
    </FormScreen>
  );
}
