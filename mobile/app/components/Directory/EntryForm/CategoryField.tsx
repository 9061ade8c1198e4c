import {categoriesOf} from '@village/contract/directory/categories';
import {
  GROUP_IDS,
  GROUP_LABELS,
} from '@village/contract/directory/categoryGroups';
import type {EntryKind} from '@village/contract/directory/entry';
import {VOCABULARY} from '@village/contract/directory/vocabulary/vocabulary';
import {useEffect, useMemo} from 'react';
import type {UseFormReturn} from 'react-hook-form';

import {useEntryFormTexts} from '../../../locales/entryForm';
import {useLanguage} from '../../../locales/useLanguage';
import {SelectField} from '../../../ui/fields/SelectField';
import type {EntryValues} from './entryValues';

interface Props {
  form: UseFormReturn<EntryValues>;
  kind: EntryKind;
}

export function CategoryField({form, kind}: Props) {
  const t = useEntryFormTexts();
  const language = useLanguage();
  const {control, getValues, setValue} = form;

  const options = useMemo(
    () =>
      categoriesOf(kind)
        .sort((a, b) => GROUP_IDS.indexOf(a.group) - GROUP_IDS.indexOf(b.group))
        .map(({id, icon, label, group}) => ({
          value: id,
          icon,
          label: label[language],
          group: GROUP_LABELS[group][language],
          keywords: `${VOCABULARY[id].names} ${VOCABULARY[id].sorts ?? ''}`,
        })),
    [kind, language],
  );

  // Each kind has categories of its own.
  useEffect(() => {
    const {category, kind: chosenKind} = getValues();
    if (category && !categoriesOf(chosenKind).some(({id}) => id === category)) {
      setValue('category', '', {shouldDirty: true});
    }
  }, [kind, getValues, setValue]);

  return (
    <SelectField
      control={control}
      name="category"
      label={t('category')}
      options={options}
      searchable
    />
  );
}
