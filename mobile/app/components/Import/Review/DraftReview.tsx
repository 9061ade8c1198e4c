import {MAX_ENTRIES_PER_VILLAGE} from '@village/contract/directory/entry';
import {
  givesName,
  type ImportDraft,
  type ImportResult,
} from '@village/contract/imports/imports';
import {useState} from 'react';

import {useReviewTexts} from '../../../locales/importReview';
import {useWrite} from '../../../services/api/useWrite';
import {Button} from '../../../ui/Button';
import {Notice} from '../../../ui/Notice';
import {Screen} from '../../../ui/Screen';
import {SegmentTabs} from '../../../ui/SegmentTabs';
import {ColumnList} from './ColumnList';
import {FileChoices} from './FileChoices';
import {isTickable} from './rowFilters';
import {RowList} from './RowList';
import {usePreview, type Choices} from './usePreview';
import {useTicks} from './useTicks';

interface Props {
  draft: ImportDraft;
  onImported(result: ImportResult): void;
}

export function DraftReview({draft, onImported}: Props) {
  const t = useReviewTexts();
  const [choices, setChoices] = useState<Choices>({
    mapping: draft.columns.map(({field}) => field),
  });
  const isNamed = givesName(choices.mapping);
  const [tab, setTab] = useState(isNamed ? 'rows' : 'columns');
  const preview = usePreview(draft, choices);
  const ticks = useTicks();
  const apply = useWrite('POST /villages/:slug/imports/:id/apply', {
    onDone: onImported,
  });

  const choose = (changes: Partial<Choices>) =>
    setChoices(before => ({...before, ...changes}));
  const {rows = [], room = 0} = (isNamed && preview.data) || {};
  const ticked = rows.filter(
    row => isTickable(row) && !ticks.unticked.has(row.index),
  );
  const excess = ticked.filter(row => row.action === 'create').length - room;

  const footer = (
    <>
      {!isNamed && <Notice tone="danger" message={t('needsName')} />}
      {excess > 0 && (
        <Notice
          tone="danger"
          message={t('noRoom', {limit: MAX_ENTRIES_PER_VILLAGE, count: excess})}
        />
      )}
      <Button
        label={t('apply', {count: ticked.length})}
        loading={
          apply.isSending || (isNamed && !preview.isCurrent && !preview.error)
        }
        disabled={
          apply.disabled || !preview.isCurrent || excess > 0 || !ticked.length
        }
        onPress={() =>
          apply.send({
            params: {id: draft.id},
            body: {...choices, unticked: [...ticks.unticked]},
          })
        }
      />
    </>
  );

  return (
    <Screen
      title={t('title')}
      footer={footer}
      header={
        <SegmentTabs
          value={tab}
          onChange={setTab}
          options={[
            {value: 'rows', label: t('rowsTab')},
            {value: 'columns', label: t('columnsTab')},
          ]}
        />
      }>
      {tab === 'rows' && isNamed ? (
        <RowList
          preview={preview}
          ticks={ticks}
          header={
            <FileChoices
              {...{draft, choices}}
              preview={preview.data}
              onChoose={choose}
            />
          }
        />
      ) : (
        <ColumnList
          columns={draft.columns}
          mapping={choices.mapping}
          onChange={mapping => choose({mapping})}
        />
      )}
    </Screen>
  );
}
