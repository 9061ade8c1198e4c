import {useState} from 'react';

import {useAppSelector} from '../redux/store';

/**
 * Changes when an account leaves the device, so that what was typed under it
 * is unmounted. A guest who signs in, or a session that expires, keeps it.
 */
export function useAccountKey(): number {
  const ownerId = useAppSelector(state => state.account.ownerId);
  const [seen, setSeen] = useState({ownerId, key: 0});
  if (seen.ownerId !== ownerId) {
    setSeen({ownerId, key: seen.ownerId ? seen.key + 1 : seen.key});
  }
  return seen.key;
}
