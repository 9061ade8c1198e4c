import {GAPS, entriesToReview, type Gap} from '@village/contract/upkeep/gaps';
import {useMemo, useState} from 'react';

import {ReadingList} from '../../common/ReadingList';
import {useNow} from '../../common/useNow';
import {useUpkeepTexts} from '../../locales/upkeep';
import {useRead} from '../../services/api/useRead';
import {Chip} from '../../ui/Chip';
import {ChipRow} from '../../ui/ChipRow';
import {EmptyState} from '../../ui/EmptyState';
import {Screen} from '../../ui/Screen';
import {ReviewCard} from './ReviewCard';

export function ReviewScreen() {
  const t = useUpkeepTexts();
  const now = useNow();
  const reading = useRead('GET /villages/:slug/entries');
  const entries = reading.data?.items;
  const all = useMemo(
    () => entriesToReview(entries ?? [], now),
    [entries, now],
  );
  const withGap = (gap?: Gap) =>
    gap ? all.filter(({gaps}) => gaps.includes(gap)) : all;
  const found = GAPS.filter(gap => withGap(gap).length > 0);
  const [chosen, setChosen] = useState<Gap>();
  const filter = found.find(gap => gap === chosen);

  return (
    <Screen
      title={t('review')}
      header={
        all.length > 0 && (
          <ChipRow label={t('review')}>
            {[undefined, ...found].map(gap => (
              <Chip
                key={gap ?? 'all'}
                label={`${t(gap ?? 'all')} (${withGap(gap).length})`}
                selected={gap === filter}
                onPress={() => setChosen(gap)}
              />
            ))}
          </ChipRow>
        )
      }>
      <ReadingList
        reading={reading}
        items={withGap(filter)}
        renderItem={({item}) => <ReviewCard {...item} />}
        empty={
          <EmptyState
            icon="check-circle-outline"
            title={t('nothingToReview')}
            message={t('nothingToReviewHint')}
          />
        }
      />
    </Screen>
  );
}
