import type {Entry, EntryKind} from '@village/contract/directory/entry';
import {useWatch} from 'react-hook-form';

import {useRole} from '../../../auth/useRole';
import {FormScreen} from '../../../common/forms/FormScreen';
import {PictureField} from '../../../common/forms/PictureField';
import {useEntryFormTexts} from '../../../locales/entryForm';
import {ChoiceField} from '../../../ui/fields/ChoiceField';
import {SwitchField} from '../../../ui/fields/SwitchField';
import {TextField} from '../../../ui/fields/TextField';
import {Notice} from '../../../ui/Notice';
import {Section} from '../../../ui/Section';
import {HoursField} from '../../Hours/HoursField';
import {CategoryField} from './CategoryField';
import {PositionField} from './PositionField';
import {useEntryForm} from './useEntryForm';

interface Props {
  entry?: Entry;
  kind: EntryKind;
}

export function EntryForm({entry, kind: firstKind}: Props) {
  const t = useEntryFormTexts();
  const {isOperator} = useRole();
  const form = useEntryForm(entry, firstKind);
  const {control} = form;
  const kind = useWatch({control, name: 'kind'});
  const optional = {control, optional: true};

  return (
    <FormScreen form={form} title={t(entry ? 'editTitle' : 'newTitle')}>
      {isOperator && (
        <ChoiceField
          control={control}
          name="kind"
          label={t('kind')}
          options={[
            {value: 'merchant', label: t('merchant')},
            {value: 'association', label: t('association')},
          ]}
        />
      )}
      <TextField control={control} name="name" label={t('name')} />
      <CategoryField form={form} kind={kind} />
      <TextField
        {...optional}
        name="trade"
        label={t('trade')}
        hint={t(`${kind}TradeHint`)}
      />
      <TextField
        {...optional}
        name="description"
        label={t('description')}
        multiline
        maxLength={4000}
      />
      <PictureField control={control} name="logoUrl" label={t('logo')} />

      <Section title={t('contact')} />
      {kind === 'association' && <Notice message={t('publicContact')} />}
      <TextField {...optional} name="phone" kind="phone" label={t('phone')} />
      <TextField {...optional} name="email" kind="email" label={t('email')} />
      <TextField {...optional} name="website" kind="url" label={t('website')} />
      <TextField
        {...optional}
        name="socialLinks"
        kind="url"
        label={t('socialLinks')}
        hint={t('socialLinksHint')}
        multiline
      />

      <Section title={t('place')} />
      <TextField {...optional} name="address" label={t('address')} />
      <PositionField form={form} />
      <HoursField control={control} name="hours" />
      <SwitchField
        control={control}
        name="dropOffPoint"
        label={t('dropOffPoint')}
        hint={t('dropOffPointHint')}
      />
      {isOperator && (
        <SwitchField control={control} name="active" label={t('active')} />
      )}
    </FormScreen>
  );
}
