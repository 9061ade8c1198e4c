import {
  navigationRef,
  pushOnce,
  slugOnTop,
  stackRoutes,
} from '../navigation/stack';
import {currentUser} from './session';

export type EntryScreen = 'SignIn' | 'SignUp';

const isSigningIn = () =>
  stackRoutes().some(({name}) => name === 'SignIn' || name === 'SignUp');

/** Opens the screen over the current one. `then` runs once back, if signed in. */
export function openSignIn(screen: EntryScreen, then?: () => void): void {
  const slug = slugOnTop();
  if (!slug || !navigationRef.isReady() || isSigningIn()) {
    return;
  }
  navigationRef.dispatch(pushOnce(screen, {slug}));
  const stop = navigationRef.addListener('state', () => {
    if (!isSigningIn()) {
      stop();
      if (currentUser()) {
        then?.();
      }
    }
  });
}
