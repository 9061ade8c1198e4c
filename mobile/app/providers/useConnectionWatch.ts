import {useEffect, useRef} from 'react';
import {AppState} from 'react-native';

import {useIsOffline} from '../common/useIsOffline';
import {reachabilityChanged} from '../redux/connectionSlice';
import {refreshReads} from '../redux/refreshReads';
import {store} from '../redux/store';
import {request} from '../services/api/callApi';
import {watchConnectivity} from '../services/device/connectivity';

const PROBE_EVERY_MS = 5000;

/** The client notes whether the server answered; there is nothing else to do. */
function probe(): void {
  request('GET /health', {}, {anonymous: true}).catch(() => undefined);
}

/** Refreshes the screens on waking and reconnecting, and clears the banner. */
export function useConnectionWatch(): void {
  const isOffline = useIsOffline();
  const recovery = useRef({isDue: false, notBefore: 0});

  useEffect(() => {
    const waking = AppState.addEventListener('change', state => {
      if (state === 'active') {
        refreshReads();
      }
    });
    const stopWatching = watchConnectivity(online => {
      if (!online) {
        store.dispatch(reachabilityChanged(false));
      } else if (store.getState().connection.isOffline) {
        probe();
      }
    });
    return () => {
      waking.remove();
      stopWatching();
    };
  }, []);

  useEffect(() => {
    if (isOffline) {
      recovery.current.isDue = true;
      const timer = setInterval(probe, PROBE_EVERY_MS);
      return () => clearInterval(timer);
    }
    if (recovery.current.isDue) {
      // Spaced out, or one call that keeps failing would refresh all in a loop.
      const timer = setTimeout(
        () => {
          recovery.current = {
            isDue: false,
            notBefore: Date.now() + PROBE_EVERY_MS,
          };
          refreshReads();
        },
        Math.max(0, recovery.current.notBefore - Date.now()),
      );
      return () => clearTimeout(timer);
    }
  }, [isOffline]);
}
