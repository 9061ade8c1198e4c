import {useCallback, useState} from 'react';

import type {TabProps} from '../../navigation/feature';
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

/**
 * The tab's filters. A link or a shortcut that asks for any starts them afresh
 * and counts as a new `arrival`; a plain return to the tab keeps them.
 */
export function useFilters(params: Params) {
  const [filters, setFilters] = useState(() => filtersOf(params));
  const [seen, setSeen] = useState({params, arrival: 0});

  if (seen.params !== params) {
    const {kind, q, focus, open, favourites} = params;
    const isAsking = [kind, q, focus, open, favourites].some(Boolean);
    setSeen({params, arrival: seen.arrival + Number(isAsking)});
    if (isAsking) {
      setFilters(filtersOf(params));
    }
  }

  const change: ChangeFilters = useCallback(
    changes => setFilters(before => ({...before, ...changes})),
    [],
  );
  return {filters, change, arrival: seen.arrival};
}
