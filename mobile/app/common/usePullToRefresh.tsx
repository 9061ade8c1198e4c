import {useState} from 'react';
import {RefreshControl} from 'react-native';

import {colors} from '../styles/theme';

/** A `refreshControl` that spins for a pull only, not for refreshes behind. */
export function usePullToRefresh(refresh: () => Promise<void>) {
  const [isPulled, setIsPulled] = useState(false);

  function pull() {
    setIsPulled(true);
    refresh().finally(() => setIsPulled(false));
  }

  return (
    <RefreshControl
      refreshing={isPulled}
      onRefresh={pull}
      colors={[colors.accentText]}
      tintColor={colors.accentText}
    />
  );
}
