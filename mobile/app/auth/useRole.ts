import type {Role} from '@village/contract/accounts/user';
import {useMemo} from 'react';

import {useSlug} from '../common/useSlug';
import {useUser} from './useUser';

export interface Standing {
  role: Role | 'guest';
  isOperator: boolean;
  isPublisher: boolean;
  /** For an entry or for the town hall. */
  canPublish: boolean;
  /** The entries that the user publishes for. */
  entryIds: string[];
  /** Null stands for the town hall. */
  canManage(entryId: string | null): boolean;
}

/** What the user may do in a village: the screen's, unless another is given. */
export function useRole(slug?: string): Standing {
  const user = useUser();
  const here = useSlug();
  const village = slug ?? here;

  return useMemo(() => {
    const membership = user?.memberships.find(one => one.village === village);
    const entryIds = membership?.publisherEntryIds ?? [];
    const isOperator = membership?.role === 'operator';
    return {
      role: user ? (membership?.role ?? 'resident') : 'guest',
      isOperator,
      isPublisher: entryIds.length > 0,
      canPublish: isOperator || entryIds.length > 0,
      entryIds,
      canManage: entryId =>
        isOperator || (entryId !== null && entryIds.includes(entryId)),
    };
  }, [user, village]);
}
