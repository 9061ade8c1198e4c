import NetInfo from '@react-native-community/netinfo';
import {API_PREFIX} from '@village/contract/api';
import {AppState} from 'react-native';

import {serverUrl} from '../../config';

type Listener = (online: boolean) => void;

const listeners = new Set<Listener>();

/**
 * Only an answer from our server means online. The library's events would not
 * do: on Android they pass on the system's own view, which is of the internet.
 */
async function readProbe({status}: Response): Promise<boolean> {
  if (status === 200) {
    listeners.forEach(listener => listener(true));
  }
  return status === 200;
}

// Before any listener, or the library would probe its default, a Google address.
NetInfo.configure({
  reachabilityUrl: `${serverUrl}${API_PREFIX}/health`,
  reachabilityMethod: 'GET',
  reachabilityTest: readProbe,
  useNativeReachability: false,
});

/** The listener may hear the same value twice. Returns the function that stops watching. */
export function watchConnectivity(listener: Listener): () => void {
  listeners.add(listener);
  const unsubscribe = NetInfo.addEventListener(({isInternetReachable}) => {
    if (isInternetReachable === false) {
      listener(false);
    }
  });
  // iOS sends no network event to an app in the background.
  const foreground = AppState.addEventListener('change', state => {
    if (state === 'active') {
      NetInfo.refresh();
    }
  });
  return () => {
    listeners.delete(listener);
    unsubscribe();
    foreground.remove();
  };
}
