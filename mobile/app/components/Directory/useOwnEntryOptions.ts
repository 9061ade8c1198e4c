import {useMemo} from 'react';

import {useRole} from '../../auth/useRole';
import type {Option} from '../../ui/fields/option';
import {useEntries} from './useEntries';

/** The entries that the user may publish for: all of them, for the operator. */
export function useOwnEntryOptions(): Option<string>[] {
  const {canManage} = useRole();
  const entries = useEntries().data?.items;
  return useMemo(
    () =>
      (entries ?? [])
        .filter(({id}) => canManage(id))
        .map(({id, name}) => ({value: id, label: name})),
    [entries, canManage],
  );
}
