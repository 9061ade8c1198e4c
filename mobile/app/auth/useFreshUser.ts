import type {User} from '@village/contract/accounts/user';
import {useEffect} from 'react';

import {useRead} from '../services/api/useRead';
import {receiveUser} from './account';
import {currentUser} from './session';
import {useUser} from './useUser';

/** As `useUser`, and asks the server whether the name or the roles changed. */
export function useFreshUser(): User | null {
  const user = useUser();
  const {data, error} = useRead('GET /me', {skip: !user, save: false});

  useEffect(() => {
    if (data && !error && data.id === currentUser()?.id) {
      receiveUser(data);
    }
  }, [data, error]);

  return user;
}
