import {ReadingView} from '../../common/ReadingView';
import {useDealTexts} from '../../locales/deals';
import {useRead} from '../../services/api/useRead';
import {EmptyState} from '../../ui/EmptyState';
import type {SectionProps} from '../Directory/EntryDetail/sectionProps';
import {DealCard} from './DealCard';
import {useOfferedDeals} from './useOfferedDeals';

export function EntryDeals({entry}: SectionProps) {
  const t = useDealTexts();
  const reading = useRead('GET /villages/:slug/deals', {
    query: {entryId: entry.id},
  });
  const deals = useOfferedDeals(reading.data?.items);

  return (
    <ReadingView reading={reading}>
      {() =>
        deals.length > 0 ? (
          deals.map(deal => <DealCard key={deal.id} deal={deal} />)
        ) : (
          <EmptyState icon="tag-heart-outline" title={t('empty')} />
        )
      }
    </ReadingView>
  );
}
