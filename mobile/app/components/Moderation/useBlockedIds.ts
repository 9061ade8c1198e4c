import {useMemo} from 'react';

import {useUser} from '../../auth/useUser';
import {useRead} from '../../services/api/useRead';

export function useBlockedIds(): ReadonlySet<string> {
  const people = useRead('GET /me/blocks', {skip: !useUser()}).data?.items;
  return useMemo(() => new Set(people?.map(({id}) => id)), [people]);
}
