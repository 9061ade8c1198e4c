import {pathToOpen} from '@village/contract/notifications/target';
import {useEffect, useState} from 'react';

import {ReadingList} from '../../common/ReadingList';
import {useNotificationTexts} from '../../locales/notifications';
import {useGo} from '../../navigation/useGo';
import {isUnread, markSeen} from '../../notifications/seen';
import {EmptyState} from '../../ui/EmptyState';
import {IconButton} from '../../ui/IconButton';
import {Screen} from '../../ui/Screen';
import {NotificationCard} from './NotificationCard';
import {useIsLookedAt} from './useIsLookedAt';
import {useNotifications} from './useNotifications';

export function NotificationsScreen() {
  const t = useNotificationTexts();
  const go = useGo();
  const isLookedAt = useIsLookedAt();
  const {reading, items} = useNotifications();
  // Looking at the list reads it, yet what was new stays marked until it closes.
  const [newIds, setNewIds] = useState<string[]>([]);

  useEffect(() => {
    if (isLookedAt && items) {
      const unread = items.filter(item => isUnread(item));
      setNewIds(ids => [...ids, ...unread.map(({id}) => id)]);
      markSeen(items.filter(({readAt}) => readAt === null));
    }
  }, [isLookedAt, items]);

  const topics = {label: t('chooseTopics'), onPress: () => go.push('Topics')};
  return (
    <Screen
      title={t('notifications')}
      actions={<IconButton icon="cog-outline" {...topics} />}>
      <ReadingList
        reading={reading}
        items={items}
        extraData={newIds}
        renderItem={({item}) => (
          <NotificationCard
            notification={item}
            isNew={newIds.includes(item.id)}
            onPress={item.target ? () => go.open(pathToOpen(item)) : undefined}
          />
        )}
        empty={
          <EmptyState
            icon="bell-outline"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
