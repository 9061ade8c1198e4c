import {useAppSelector} from '../redux/store';

/** The server ended the last session; the user did not sign out. */
export function useHasExpired(): boolean {
  return useAppSelector(({account}) => !account.user && !!account.ownerId);
}
