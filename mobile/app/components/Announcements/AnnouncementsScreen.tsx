import {usePages} from '../../services/api/usePages';
import {AnnouncementList} from './AnnouncementList';

export function AnnouncementsScreen() {
  return (
    <AnnouncementList reading={usePages('GET /villages/:slug/announcements')} />
  );
}
