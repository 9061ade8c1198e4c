import {useCallback, useState, type ReactNode} from 'react';

import {useGuestTexts} from '../locales/guest';
import {Sheet} from '../ui/Sheet';
import {Text} from '../ui/Text';
import {openSignIn} from './openSignIn';
import {currentUser} from './session';
import {SignInButtons} from './SignInButtons';
import {RequireUserContext} from './useRequireUser';

/** Serves `useRequireUser`: guests browse freely and are asked only when they act. */
export function GuestPrompt({children}: {children: ReactNode}) {
  const t = useGuestTexts();
  const [waiting, setWaiting] = useState<{action(): void} | null>(null);

  const requireUser = useCallback(
    (action: () => void) => (currentUser() ? action() : setWaiting({action})),
    [],
  );

  return (
    <RequireUserContext value={requireUser}>
      {children}
      <Sheet
        visible={waiting !== null}
        onClose={() => setWaiting(null)}
        title={t('title')}>
        <Text>{t('why')}</Text>
        <SignInButtons
          onChoose={screen => {
            setWaiting(null);
            openSignIn(screen, waiting?.action);
          }}
        />
      </Sheet>
    </RequireUserContext>
  );
}
