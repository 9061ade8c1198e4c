import {useDeferredValue, useState} from 'react';

import {MapToggle} from '../../common/MapToggle';
import {useDirectoryTexts} from '../../locales/directory';
import type {TabProps} from '../../navigation/feature';
import {Screen} from '../../ui/Screen';
import {SearchField} from '../../ui/SearchField';
import {SegmentTabs} from '../../ui/SegmentTabs';
import {DirectoryList} from './DirectoryList';
import {DirectoryMap} from './DirectoryMap';
import {onSegment} from './filters';
import {useFilters} from './useFilters';

const KINDS = ['merchant', 'association'] as const;

export function DirectoryScreen(params: TabProps<'Directory'>) {
  const t = useDirectoryTexts();
  const {filters, change, arrival} = useFilters(params);
  // The field shows each letter at once; the results follow when they are ready.
  const settled = useDeferredValue(filters);
  const [isMap, setIsMap] = useState(false);
  const Results = isMap ? DirectoryMap : DirectoryList;

  return (
    <Screen
      title={t('title')}
      actions={
        <MapToggle
          isMap={isMap}
          label={t(isMap ? 'showList' : 'showMap')}
          onChange={setIsMap}
        />
      }
      header={
        <>
          <SegmentTabs
            options={KINDS.map(kind => ({value: kind, label: t(kind)}))}
            value={filters.kind}
            onChange={kind => change(onSegment(filters, kind))}
          />
          <SearchField
            key={arrival}
            autoFocus={!!params.focus}
            label={t('search')}
            placeholder={t(`${filters.kind}Hint`)}
            value={filters.query}
            onChangeText={query => change({query})}
          />
        </>
      }>
      <Results filters={settled} onChange={change} />
    </Screen>
  );
}
