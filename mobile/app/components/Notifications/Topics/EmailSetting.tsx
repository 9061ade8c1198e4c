import {useUser} from '../../../auth/useUser';
import {useTopicTexts} from '../../../locales/topics';
import {useRead} from '../../../services/api/useRead';
import {useWrite} from '../../../services/api/useWrite';
import {RowGroup} from '../../../ui/RowGroup';
import {SwitchRow} from '../../../ui/SwitchRow';

export function EmailSetting() {
  const t = useTopicTexts();
  const {data: settings} = useRead('GET /me/notification-settings', {
    skip: useUser() === null,
  });
  const change = useWrite('PUT /me/notification-settings');
  if (!settings?.canEmail) {
    return null;
  }
  return (
    <RowGroup title={t('personal')}>
      <SwitchRow
        icon="email-outline"
        title={t('byEmail')}
        subtitle={t('byEmailHint')}
        value={settings.byEmail}
        disabled={change.disabled}
        onChange={byEmail => change.send({body: {byEmail}})}
      />
    </RowGroup>
  );
}
