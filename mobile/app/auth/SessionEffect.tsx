import {useEffect, useRef} from 'react';

import {openSignIn} from './openSignIn';
import {useFreshUser} from './useFreshUser';
import {useHasExpired} from './useHasExpired';

/** Keeps the user up to date, and asks for the password when the session ends. */
export function SessionEffect() {
  const user = useFreshUser();
  const hasExpired = useHasExpired();
  const wasSignedIn = useRef(false);

  useEffect(() => {
    if (hasExpired && wasSignedIn.current) {
      openSignIn('SignIn');
    }
    wasSignedIn.current = user !== null;
  }, [hasExpired, user]);

  return null;
}
