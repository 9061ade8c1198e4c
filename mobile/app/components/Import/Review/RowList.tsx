import {useMemo, useState, type ReactNode} from 'react';
import {View} from 'react-native';

import {ReadingList} from '../../../common/ReadingList';
import {useReviewTexts} from '../../../locales/importReview';
import {layout} from '../../../styles/layout';
import {Chip} from '../../../ui/Chip';
import {ChipRow} from '../../../ui/ChipRow';
import {Text} from '../../../ui/Text';
import {TextLink} from '../../../ui/TextLink';
import {RowCard} from './RowCard';
import {isTickable, passes, ROW_FILTERS, type RowFilter} from './rowFilters';
import type {Preview} from './usePreview';
import type {Ticks} from './useTicks';

interface Props {
  preview: Preview;
  ticks: Ticks;
  header: ReactNode;
}

export function RowList({
  preview,
  ticks: {unticked, setTicked},
  header,
}: Props) {
  const t = useReviewTexts();
  const [chosen, setChosen] = useState<RowFilter>('all');
  const groups = useMemo(
    () =>
      ROW_FILTERS.map(filter => ({
        filter,
        rows: preview.data?.rows.filter(row => passes(row, filter)) ?? [],
      })).filter(({rows}) => rows.length > 0),
    [preview.data],
  );
  const shown = groups.find(({filter}) => filter === chosen) ?? groups[0];
  const tickable = shown?.rows.filter(isTickable).map(row => row.index) ?? [];
  const areAllTicked = tickable.every(index => !unticked.has(index));

  return (
    <ReadingList
      reading={preview}
      items={shown?.rows}
      extraData={unticked}
      keyExtractor={row => String(row.index)}
      empty={null}
      header={
        <>
          {header}
          {shown && (
            <ChipRow label={t('filters')} wrap>
              {groups.map(({filter, rows}) => (
                <Chip
                  key={filter}
                  label={`${t(`${filter}Rows`)} (${rows.length})`}
                  selected={filter === shown.filter}
                  onPress={() => setChosen(filter)}
                />
              ))}
            </ChipRow>
          )}
          {tickable.length > 0 && (
            <View style={layout.spread}>
              <Text variant="secondary" style={layout.shrink}>
                {t('untickHelp')}
              </Text>
              <TextLink
                label={t(areAllTicked ? 'untickAll' : 'tickAll')}
                onPress={() => setTicked(tickable, !areAllTicked)}
              />
            </View>
          )}
        </>
      }
      renderItem={({item}) => (
        <RowCard
          row={item}
          isTicked={!unticked.has(item.index)}
          onTick={setTicked}
        />
      )}
    />
  );
}
