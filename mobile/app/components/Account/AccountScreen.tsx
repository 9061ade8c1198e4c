import {View} from 'react-native';

import {SignInButtons} from '../../auth/SignInButtons';
import {useFreshUser} from '../../auth/useFreshUser';
import {useAccountTexts} from '../../locales/account';
import {useGuestTexts} from '../../locales/guest';
import {MenuRows} from '../../navigation/MenuRows';
import {layout} from '../../styles/layout';
import {Card} from '../../ui/Card';
import {Screen} from '../../ui/Screen';
import {Text} from '../../ui/Text';
import {Thumb} from '../../ui/Thumb';
import {ThumbCard} from '../../ui/ThumbCard';
import {AccountSettings} from './AccountSettings';

export function AccountScreen() {
  const t = useAccountTexts();
  const guest = useGuestTexts();
  const user = useFreshUser();

  return (
    <Screen title={t('account')} ground="backdrop" scroll>
      {user ? (
        <ThumbCard
          title={user.displayName}
          subtitle={user.email}
          thumb={<Thumb icon="account-outline" />}
        />
      ) : (
        <Card variant="detail">
          <View style={layout.stack}>
            <Text>{guest('why')}</Text>
            <SignInButtons />
          </View>
        </Card>
      )}
      <MenuRows place="account" />
      {user && <AccountSettings />}
    </Screen>
  );
}
