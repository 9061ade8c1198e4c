import type {ScreenProps} from '../../navigation/feature';
import {usePages} from '../../services/api/usePages';
import {AnnouncementList} from './AnnouncementList';

export function ManagedAnnouncementsScreen({
  entryId,
}: ScreenProps<'ManagedAnnouncements'>) {
  const reading = usePages('GET /villages/:slug/managed-announcements', {
    query: {entryId},
  });
  return <AnnouncementList reading={reading} entryId={entryId} />;
}
