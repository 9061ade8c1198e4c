import type {EntryKind} from '@village/contract/directory/entry';
import type {
  ImportDraft,
  ImportPreview,
} from '@village/contract/imports/imports';
import {useState} from 'react';
import {View} from 'react-native';

import {useReviewTexts} from '../../../locales/importReview';
import {ChoiceRow} from '../../../ui/ChoiceRow';
import {Excerpt} from '../../../ui/Excerpt';
import type {Option} from '../../../ui/fields/option';
import {SelectInput} from '../../../ui/fields/SelectInput';
import {Notice} from '../../../ui/Notice';
import {Text} from '../../../ui/Text';
import type {Choices} from './usePreview';

interface Props {
  draft: ImportDraft;
  choices: Choices;
  preview: ImportPreview | undefined;
  onChoose(changes: Partial<Choices>): void;
}

/** What was left out of the file, and the choices that apply to all its rows. */
export function FileChoices({draft, choices, preview, onChoose}: Props) {
  const t = useReviewTexts();
  const [hasChosenBoth, setHasChosenBoth] = useState(false);
  const unused = draft.columns.filter((_, index) => !choices.mapping[index]);
  const found = new Set(
    preview?.rows.filter(row => row.action !== 'skip').map(row => row.kind),
  );
  const [onlyKind = null] = found.size === 1 && !hasChosenBoth ? found : [];
  const kinds: Option<EntryKind | null>[] = [
    {value: 'merchant', label: t('merchants')},
    {value: 'association', label: t('associations')},
    {value: null, label: t('both'), description: t('bothHelp')},
  ];

  return (
    <>
      <View>
        <Text variant="strong">{draft.fileName}</Text>
        {draft.elsewhere > 0 && (
          <Text variant="secondary">
            {t('elsewhere', {count: draft.elsewhere})}
          </Text>
        )}
        {unused.length > 0 && (
          <Excerpt>
            {t('unusedColumns', {
              count: unused.length,
              headers: unused.map(({header}) => header).join(', '),
            })}
          </Excerpt>
        )}
      </View>
      {preview?.remarks.map(remark => (
        <Notice key={remark} message={remark} />
      ))}
      {preview && (
        <SelectInput
          label={t('kind')}
          options={kinds}
          value={choices.kind ?? onlyKind}
          onChange={kind => {
            setHasChosenBoth(kind === null);
            onChoose({kind: kind ?? undefined});
          }}
        />
      )}
      {found.has('association') && (
        <ChoiceRow
          multiple
          title={t('contacts')}
          subtitle={t('contactsHelp')}
          selected={choices.withContacts ?? false}
          onPress={() => onChoose({withContacts: !choices.withContacts})}
        />
      )}
    </>
  );
}
