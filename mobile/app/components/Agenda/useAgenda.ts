import {isOver, listedDay} from '@village/contract/events/agenda';
import {useState} from 'react';

import {useNow} from '../../common/useNow';
import {useVillage} from '../../common/useVillage';
import type {TabProps} from '../../navigation/feature';
import {useArrival} from '../../navigation/useArrival';
import {usePages} from '../../services/api/usePages';

interface Filters {
  past: boolean;
  nearby: boolean;
  category: string | null;
}

const filtersOf = ({when}: TabProps<'Agenda'>): Filters => ({
  past: when === 'past',
  nearby: false,
  category: null,
});

export function useAgenda(params: TabProps<'Agenda'>) {
  const {clock, neighbours} = useVillage();
  const now = useNow();
  const [filters, setFilters] = useState(filtersOf(params));
  useArrival(params, !!params.when, () => setFilters(filtersOf(params)));
  const {past, nearby, category} = filters;
  const reading = usePages('GET /villages/:slug/events', {
    query: {
      past: past || undefined,
      scope: nearby && neighbours.length > 0 ? 'nearby' : undefined,
    },
  });
  // A saved list may hold events that have ended since.
  const events = (reading.data?.items ?? []).filter(
    event => past || !isOver(event, now),
  );
  const days = events
    .filter(event => category === null || event.category === category)
    .map(event => ({id: event.id, event, day: listedDay(clock, event, now)}));

  return {
    reading,
    filters,
    setFilter: (changes: Partial<Filters>) =>
      setFilters({...filters, ...changes}),
    categories: [
      ...new Set([
        ...events.map(event => event.category),
        ...(category ? [category] : []),
      ]),
    ].sort(),
    rows: days.map((row, index) => ({
      ...row,
      opensDay: row.day !== days[index - 1]?.day,
    })),
  };
}
