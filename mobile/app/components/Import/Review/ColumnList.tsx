import {FIELD_LABELS} from '@village/contract/imports/fieldLabels';
import {
  COLUMN_FIELDS,
  type ColumnField,
  type ImportDraft,
  type Mapping,
} from '@village/contract/imports/imports';
import {FlatList} from 'react-native';

import {useReviewTexts} from '../../../locales/importReview';
import {useLanguage} from '../../../locales/useLanguage';
import {layout} from '../../../styles/layout';
import type {Option} from '../../../ui/fields/option';
import {SelectInput} from '../../../ui/fields/SelectInput';
import {Text} from '../../../ui/Text';

interface Props {
  columns: ImportDraft['columns'];
  mapping: Mapping;
  onChange(mapping: Mapping): void;
}

export function ColumnList({columns, mapping, onChange}: Props) {
  const t = useReviewTexts();
  const language = useLanguage();
  const options: Option<ColumnField | null>[] = [
    {value: null, label: t('leftOut'), icon: 'cancel'},
    ...COLUMN_FIELDS.map(value => ({
      value,
      label: FIELD_LABELS[value][language],
    })),
  ];

  return (
    <FlatList
      data={columns}
      extraData={mapping}
      contentContainerStyle={layout.gutter}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={<Text>{t('columnsHelp')}</Text>}
      renderItem={({item: {header, samples}, index}) => (
        <SelectInput
          label={header}
          hint={
            samples.length > 0
              ? t('samples', {samples: samples.join(' · ')})
              : undefined
          }
          options={options}
          searchable
          value={mapping[index] ?? null}
          onChange={field =>
            onChange(mapping.map((old, at) => (at === index ? field : old)))
          }
        />
      )}
    />
  );
}
