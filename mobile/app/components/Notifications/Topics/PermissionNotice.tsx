import {useTopicTexts} from '../../../locales/topics';
import {askPermission, usePermission} from '../../../notifications/permission';
import {canOpenSettings, openSettings} from '../../../services/device/settings';
import {Notice} from '../../../ui/Notice';

export function PermissionNotice() {
  const t = useTopicTexts();
  switch (usePermission()) {
    case 'refused':
      return (
        <Notice
          icon="bell-off-outline"
          title={t('refusedTitle')}
          message={t(canOpenSettings ? 'refusedOnPhone' : 'refusedInBrowser')}
          action={
            canOpenSettings
              ? {label: t('openSettings'), onPress: openSettings}
              : undefined
          }
        />
      );
    case 'undecided':
      return (
        <Notice
          icon="bell-ring-outline"
          message={t('undecided')}
          action={{label: t('allow'), onPress: askPermission}}
        />
      );
    case 'unavailable':
      return <Notice message={t('unavailable')} />;
    default:
      return null;
  }
}
