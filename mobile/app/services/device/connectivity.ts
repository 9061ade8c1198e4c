import NetInfo from '@react-native-community/netinfo';
import {API_PREFIX} from '@village/contract/api';
import {AppState} from 'react-native';

import {serverUrl} from '../../config';

// Before any listener, or the library would probe its default, a Google address.
NetInfo.configure({
  reachabilityUrl: `${serverUrl}${API_PREFIX}/health`,
  reachabilityMethod: 'GET',
  reachabilityTest: async response => response.status === 200,
  // Android's own answer is about the internet, not about our server.
  useNativeReachability: false,
});

/** Returns the function that stops watching. */
export function watchConnectivity(
  listener: (online: boolean) => void,
): () => void {
  const unsubscribe = NetInfo.addEventListener(({isInternetReachable}) => {
    if (isInternetReachable !== null) {
      listener(isInternetReachable);
    }
  });
  // iOS sends no network event to an app in the background.
  const foreground = AppState.addEventListener('change', state => {
    if (state === 'active') {
      NetInfo.refresh();
    }
  });
  return () => {
    unsubscribe();
    foreground.remove();
  };
}
