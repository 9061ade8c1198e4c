import {useMemo} from 'react';

import {useUser} from '../../auth/useUser';
import {usePreference} from '../../common/preferences';
import {seenIds} from '../../notifications/preferences';
import {isUnread} from '../../notifications/seen';
import '../../notifications/server/deviceHeader';
import {useRead} from '../../services/api/useRead';

export function useNotifications() {
  const reading = useRead('GET /devices/current/notifications');
  const userId = useUser()?.id;
  const [seen] = usePreference(seenIds);
  // A session that expires leaves its last list in memory.
  const items = useMemo(
    () =>
      reading.data?.items.filter(
        item => item.userId === null || item.userId === userId,
      ),
    [reading.data, userId],
  );
  const unread = items?.filter(item => isUnread(item, seen)) ?? [];
  return {reading, items, unread};
}
