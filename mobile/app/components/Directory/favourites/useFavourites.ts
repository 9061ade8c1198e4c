import {useMemo} from 'react';

import {useUser} from '../../../auth/useUser';
import {usePreference} from '../../../common/preferences';
import {pendingFavourites} from './pendingFavourites';

/** The ids of the favourite entries, in any village, offline and as a guest too. */
export function useFavourites(): ReadonlySet<string> {
  const inAccount = useUser()?.favourites;
  const [pending] = usePreference(pendingFavourites);

  return useMemo(() => {
    const ids = [...(inAccount ?? []), ...Object.keys(pending)];
    return new Set(ids.filter(id => pending[id] !== false));
  }, [inAccount, pending]);
}
