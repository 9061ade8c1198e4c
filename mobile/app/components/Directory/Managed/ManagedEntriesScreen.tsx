import {
  RESTORE_DAYS,
  type ManagedEntry,
} from '@village/contract/directory/entry';
import {searchEntries} from '@village/contract/search/entrySearch';
import {useDeferredValue, useMemo, useState} from 'react';

import {ReadingList} from '../../../common/ReadingList';
import {WriteFab} from '../../../common/WriteFab';
import {useDirectoryTexts} from '../../../locales/directory';
import {useManagedEntriesTexts} from '../../../locales/managedEntries';
import {useGo} from '../../../navigation/useGo';
import {useRead} from '../../../services/api/useRead';
import {Chip} from '../../../ui/Chip';
import {ChipRow} from '../../../ui/ChipRow';
import {EmptyState} from '../../../ui/EmptyState';
import {Screen} from '../../../ui/Screen';
import {SearchField} from '../../../ui/SearchField';
import {FirstEntryButtons} from '../FirstEntryButtons';
import {DeletedEntryCard} from './DeletedEntryCard';
import {ManagedEntryCard} from './ManagedEntryCard';
import {SHELF_NAMES, SHELVES, type Shelf} from './shelves';

const renderEntry = ({item}: {item: ManagedEntry}) =>
  item.deletedAt ? (
    <DeletedEntryCard entry={item} deletedAt={item.deletedAt} />
  ) : (
    <ManagedEntryCard entry={item} />
  );

export function ManagedEntriesScreen() {
  const t = useManagedEntriesTexts();
  const directory = useDirectoryTexts();
  const go = useGo();
  const reading = useRead('GET /villages/:slug/managed-entries');
  const [shelf, setShelf] = useState<Shelf>('all');
  const [query, setQuery] = useState('');
  const settledQuery = useDeferredValue(query);
  const entries = reading.data?.items;
  const isBare = entries?.length === 0;

  const shown = useMemo(
    () =>
      entries && searchEntries(entries, settledQuery).filter(SHELVES[shelf]),
    [entries, settledQuery, shelf],
  );

  const header = (
    <>
      <SearchField
        placeholder={t('search')}
        value={query}
        onChangeText={setQuery}
      />
      <ChipRow role="radiogroup" label={directory('filters')}>
        {SHELF_NAMES.map(name => (
          <Chip
            key={name}
            role="radio"
            label={t(name)}
            selected={name === shelf}
            onPress={() => setShelf(name)}
          />
        ))}
      </ChipRow>
    </>
  );
  const empty = isBare ? (
    <>
      <EmptyState
        icon="storefront-outline"
        title={t('empty')}
        message={directory('emptyForOperator')}
      />
      <FirstEntryButtons />
    </>
  ) : (
    <EmptyState
      icon="magnify"
      title={t('none')}
      message={
        shelf === 'deleted' ? t('binHelp', {days: RESTORE_DAYS}) : undefined
      }
    />
  );
  const kind = shelf === 'association' ? shelf : undefined;

  return (
    <Screen
      title={t('title')}
      header={!isBare && header}
      fab={
        !isBare && (
          <WriteFab
            label={directory('addEntry')}
            onPress={() => go.push('EntryForm', {kind})}
          />
        )
      }>
      <ReadingList
        aboveFab
        topKey={`${shelf} ${settledQuery}`}
        reading={reading}
        items={shown}
        renderItem={renderEntry}
        windowSize={7}
        empty={empty}
      />
    </Screen>
  );
}
