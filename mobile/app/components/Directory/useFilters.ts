import {useCallback, useState} from 'react';

import type {TabProps} from '../../navigation/feature';
import {useArrival} from '../../navigation/useArrival';
import {NO_NARROWING, type ChangeFilters, type Filters} from './filters';

type Params = TabProps<'Directory'>;

function filtersOf({kind, q = '', open, favourites}: Params): Filters {
  const isMerchant = kind !== 'association';
  return {
    ...NO_NARROWING,
    kind: isMerchant ? 'merchant' : 'association',
    query: q,
    nearby: false,
    openNow: isMerchant && !!open,
    favourites: !!favourites,
  };
}

export function useFilters(params: Params) {
  const [filters, setFilters] = useState(() => filtersOf(params));
  const {kind, q, focus, open, favourites} = params;
  const isAsking = [kind, q, focus, open, favourites].some(Boolean);
  const arrival = useArrival(params, isAsking, () =>
    setFilters(filtersOf(params)),
  );

  const change: ChangeFilters = useCallback(
    changes => setFilters(before => ({...before, ...changes})),
    [],
  );
  return {filters, change, arrival};
}
