import {useRole} from '../../auth/useRole';
import {useIsOffline} from '../../common/useIsOffline';
import {useNumberTexts} from '../../locales/numbers';
import {useGo} from '../../navigation/useGo';
import {useRead} from '../../services/api/useRead';
import {callNumber} from '../../services/device/dialer';
import {EmptyState} from '../../ui/EmptyState';
import {IconButton} from '../../ui/IconButton';
import {Screen} from '../../ui/Screen';
import {NumberCard} from './NumberCard';
import {NumberGroups} from './NumberGroups';

export function NumbersScreen() {
  const t = useNumberTexts();
  const go = useGo();
  const {isOperator} = useRole();
  const manage = {
    label: t('manage'),
    disabled: useIsOffline(),
    onPress: () => go.push('ManagedNumbers'),
  };

  return (
    <Screen
      title={t('title')}
      actions={isOperator && <IconButton icon="pencil-outline" {...manage} />}>
      <NumberGroups
        reading={useRead('GET /villages/:slug/numbers')}
        empty={
          <EmptyState
            icon="phone-alert-outline"
            title={t('empty')}
            message={t('emptyHint')}
            action={isOperator ? manage : undefined}
          />
        }>
        {number => (
          <NumberCard
            key={number.id}
            number={number}
            onPress={() => callNumber(number.phone)}
          />
        )}
      </NumberGroups>
    </Screen>
  );
}
