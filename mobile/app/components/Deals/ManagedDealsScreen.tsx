import {ReadingList} from '../../common/ReadingList';
import {WriteFab} from '../../common/WriteFab';
import {useDealTexts} from '../../locales/deals';
import type {ScreenProps} from '../../navigation/feature';
import {useGo} from '../../navigation/useGo';
import {usePages} from '../../services/api/usePages';
import {EmptyState} from '../../ui/EmptyState';
import {Screen} from '../../ui/Screen';
import {DealCard} from './DealCard';

export function ManagedDealsScreen({entryId}: ScreenProps<'ManagedDeals'>) {
  const t = useDealTexts();
  const go = useGo();
  const reading = usePages('GET /villages/:slug/managed-deals', {
    query: {entryId},
  });

  return (
    <Screen
      title={t('title')}
      fab={
        <WriteFab
          label={t('add')}
          onPress={() => go.push('DealForm', {entryId})}
        />
      }>
      <ReadingList
        reading={reading}
        items={reading.data?.items}
        aboveFab
        renderItem={({item}) => (
          <DealCard
            deal={item}
            // Its page says why it is hidden.
            onPress={() =>
              go.push(item.status === 'hidden' ? 'Deal' : 'DealForm', {
                id: item.id,
              })
            }
          />
        )}
        empty={
          <EmptyState
            icon="tag-heart-outline"
            title={t('empty')}
            message={t('emptyHintPublisher')}
          />
        }
      />
    </Screen>
  );
}
