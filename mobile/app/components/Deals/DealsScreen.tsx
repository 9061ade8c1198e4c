import {useRole} from '../../auth/useRole';
import {ReadingList} from '../../common/ReadingList';
import {WriteFab} from '../../common/WriteFab';
import {useDealTexts} from '../../locales/deals';
import {useGo} from '../../navigation/useGo';
import {usePages} from '../../services/api/usePages';
import {EmptyState} from '../../ui/EmptyState';
import {Screen} from '../../ui/Screen';
import {DealCard} from './DealCard';
import {useOfferedDeals} from './useOfferedDeals';

export function DealsScreen() {
  const t = useDealTexts();
  const go = useGo();
  const {canPublish} = useRole();
  const reading = usePages('GET /villages/:slug/deals');

  return (
    <Screen
      title={t('title')}
      fab={
        canPublish && (
          <WriteFab label={t('add')} onPress={() => go.push('DealForm')} />
        )
      }>
      <ReadingList
        reading={reading}
        items={useOfferedDeals(reading.data?.items)}
        aboveFab={canPublish}
        renderItem={({item}) => <DealCard deal={item} />}
        empty={
          <EmptyState
            icon="tag-heart-outline"
            title={t('empty')}
            message={t('emptyHint')}
          />
        }
      />
    </Screen>
  );
}
