import {useEffect} from 'react';

import {useUser} from '../../../auth/useUser';
import {usePreference} from '../../../common/preferences';
import {useIsOffline} from '../../../common/useIsOffline';
import {pendingFavourites, syncFavourites} from './pendingFavourites';

/** Hands the device's favourites to the account whenever both are at hand. */
export function FavouritesEffect(): null {
  const userId = useUser()?.id;
  const isOffline = useIsOffline();
  const [pending] = usePreference(pendingFavourites);

  useEffect(() => {
    if (userId && !isOffline) {
      syncFavourites();
    }
  }, [userId, isOffline, pending]);

  return null;
}
