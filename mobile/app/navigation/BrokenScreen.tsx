import {useEffect, useState} from 'react';

import {FailureState} from '../common/FailureState';
import {useIsOffline} from '../common/useIsOffline';
import {ownError} from '../services/api/ApiError';
import {Screen} from '../ui/Screen';

export function BrokenScreen({onRetry}: {onRetry(): void}) {
  // Offline, the cause is a screen whose code the browser has not fetched yet.
  const isOffline = useIsOffline();
  const [brokeOffline] = useState(isOffline);

  useEffect(() => {
    if (brokeOffline && !isOffline) {
      onRetry();
    }
  }, [brokeOffline, isOffline, onRetry]);

  const error = ownError(isOffline ? 'unreachable' : 'unexpected');
  return (
    <Screen scroll>
      <FailureState error={error} onRetry={onRetry} />
    </Screen>
  );
}
