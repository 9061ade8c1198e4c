import {useEffect, useState, type ReactNode} from 'react';
import {Provider} from 'react-redux';

import {restoreStore} from '../redux/restoreStore';
import {store} from '../redux/store';

/** Renders nothing for the moment it takes to read the device's preferences. */
export function StoreProvider({children}: {children: ReactNode}) {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    restoreStore().then(() => setIsRestored(true));
  }, []);

  return isRestored ? <Provider store={store}>{children}</Provider> : null;
}
