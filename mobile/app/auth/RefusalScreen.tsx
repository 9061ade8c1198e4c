import {useCommonTexts} from '../locales/common';
import {useGuestTexts} from '../locales/guest';
import {useNavigationTexts} from '../locales/navigation';
import type {Guard} from '../navigation/feature';
import {EmptyState} from '../ui/EmptyState';
import {Screen} from '../ui/Screen';
import {SignInButtons} from './SignInButtons';
import {useFreshUser} from './useFreshUser';

export function RefusalScreen({guard}: {guard: Guard}) {
  const common = useCommonTexts();
  const guest = useGuestTexts();
  const t = useNavigationTexts();
  // The role may have been granted a moment ago.
  const user = useFreshUser();

  return (
    <Screen scroll>
      {user ? (
        <EmptyState
          icon="lock-outline"
          title={common('forbiddenTitle')}
          message={t(guard === 'operator' ? 'operatorOnly' : 'publisherOnly')}
        />
      ) : (
        <>
          <EmptyState
            icon="account-circle-outline"
            title={guest('title')}
            message={guest('why')}
          />
          <SignInButtons />
        </>
      )}
    </Screen>
  );
}
