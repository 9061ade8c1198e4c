import {useNotificationTexts} from '../../locales/notifications';
import {useGo} from '../../navigation/useGo';
import {IconButton} from '../../ui/IconButton';
import {useNotifications} from './useNotifications';

export function Bell() {
  const t = useNotificationTexts();
  const go = useGo();
  const {unread} = useNotifications();
  return (
    <IconButton
      icon="bell-outline"
      label={t('notifications')}
      badge={unread.length}
      onPress={() => go.push('Notifications')}
    />
  );
}
