import {useIsFocused} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

function subscribe(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isActive = () => AppState.currentState === 'active';

/** The screen is on top, and the app is not in the background. */
export function useIsLookedAt(): boolean {
  const isFocused = useIsFocused();
  return useSyncExternalStore(subscribe, isActive) && isFocused;
}
