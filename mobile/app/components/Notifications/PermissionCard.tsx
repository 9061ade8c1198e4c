import {View} from 'react-native';

import {usePreference} from '../../common/preferences';
import {useNotificationTexts} from '../../locales/notifications';
import {askPermission, usePermission} from '../../notifications/permission';
import {
  hasAskedPermission,
  hasDismissedCard,
} from '../../notifications/preferences';
import {layout} from '../../styles/layout';
import {Button} from '../../ui/Button';
import {Card} from '../../ui/Card';
import {Icon} from '../../ui/Icon';
import {Text} from '../../ui/Text';

/** Says what notifications are for before the system puts its question. */
export function PermissionCard() {
  const t = useNotificationTexts();
  const permission = usePermission();
  const [hasAsked] = usePreference(hasAskedPermission);
  const [isDismissed, setIsDismissed] = usePreference(hasDismissedCard);
  if (permission !== 'undecided' || hasAsked || isDismissed) {
    return null;
  }
  return (
    <Card>
      <View style={layout.row}>
        <Icon name="bell-ring-outline" tone="accent" />
        <Text variant="strong" heading={2} style={layout.fill}>
          {t('cardTitle')}
        </Text>
      </View>
      <Text variant="secondary">{t('cardMessage')}</Text>
      <View style={layout.wrap}>
        <Button compact label={t('allow')} onPress={askPermission} />
        <Button
          compact
          variant="text"
          label={t('notNow')}
          onPress={() => setIsDismissed(true)}
        />
      </View>
    </Card>
  );
}
