import {ReadingList} from '../../common/ReadingList';
import {usePublisherTexts} from '../../locales/publishers';
import {usePages} from '../../services/api/usePages';
import {EmptyState} from '../../ui/EmptyState';
import {Notice} from '../../ui/Notice';
import {Screen} from '../../ui/Screen';
import {RequestCard} from './RequestCard';

export function RequestsScreen() {
  const t = usePublisherTexts();
  const reading = usePages('GET /villages/:slug/publisher-requests', {
    query: {status: 'pending'},
  });
  const requests = reading.data?.items ?? [];

  return (
    <Screen title={t('requests')}>
      <ReadingList
        reading={reading}
        items={requests}
        header={requests.length > 0 && <Notice message={t('checkIdentity')} />}
        renderItem={({item}) => <RequestCard request={item} />}
        empty={
          <EmptyState
            icon="account-check-outline"
            title={t('noRequests')}
            message={t('noRequestsHint')}
          />
        }
      />
    </Screen>
  );
}
