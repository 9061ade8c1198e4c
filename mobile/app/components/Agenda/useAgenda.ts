import {isOver, listedDay} from '@village/contract/events/agenda';
import {useState} from 'react';

import {useNow} from '../../common/useNow';
import {useVillage} from '../../common/useVillage';
import {usePages} from '../../services/api/usePages';

interface Filters {
  past: boolean;
  nearby: boolean;
  category: string | null;
}

export function useAgenda() {
  const {clock, neighbours} = useVillage();
  const now = useNow();
  const [filters, setFilters] = useState<Filters>({
    past: false,
    nearby: false,
    category: null,
  });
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
