import {WithRecord} from '../../common/forms/WithRecord';
import {useAnnouncementTexts} from '../../locales/announcements';
import type {ScreenProps} from '../../navigation/feature';
import {useRead} from '../../services/api/useRead';
import {AnnouncementForm} from './AnnouncementForm';

export function AnnouncementFormScreen({
  id = '',
  entryId,
}: ScreenProps<'AnnouncementForm'>) {
  const t = useAnnouncementTexts();
  const reading = useRead('GET /villages/:slug/announcements/:id', {
    params: {id},
    skip: !id,
  });
  return (
    <WithRecord id={id} reading={reading} title={t('editTitle')}>
      {announcement => (
        <AnnouncementForm announcement={announcement} entryId={entryId} />
      )}
    </WithRecord>
  );
}
