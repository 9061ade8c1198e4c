import {useUser} from '../../auth/useUser';
import {usePublisherTexts} from '../../locales/publishers';
import {useRead} from '../../services/api/useRead';
import {Row} from '../../ui/Row';
import {RowGroup} from '../../ui/RowGroup';

export function MyRequests() {
  const t = usePublisherTexts();
  const user = useUser();
  const requests =
    useRead('GET /villages/:slug/publisher-requests').data?.items ?? [];

  return (
    <RowGroup title={t('myRequests')}>
      {requests
        .filter(request => request.userId === user?.id)
        .map(({id, entryName, status}) => (
          <Row key={id} title={entryName} value={t(status)} />
        ))}
    </RowGroup>
  );
}
