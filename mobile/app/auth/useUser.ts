import type {User} from '@village/contract/accounts/user';

import {useAppSelector} from '../redux/store';

/** Who is signed in, known offline too. Null for a guest. */
export function useUser(): User | null {
  return useAppSelector(state => state.account.user);
}
