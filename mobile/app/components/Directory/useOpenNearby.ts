import type {Entry} from '@village/contract/directory/entry';
import {useEffect, useState} from 'react';

import {useNow} from '../../common/useNow';
import {useVillage} from '../../common/useVillage';
import {useRead} from '../../services/api/useRead';
import type {Filters} from './filters';
import {placesOf} from './selectEntries';

const TYPING_PAUSE_MS = 250;
const MAX_QUERY_LENGTH = 200;
const MOST_SHOWN = 5;

/** The nearest open matches in other villages, when none of `results` is open. */
export function useOpenNearby(filters: Filters, results: Entry[]): Entry[] {
  const village = useVillage();
  const places = placesOf(village, useNow());
  const isOpen = (entry: Entry) => !!places.get(entry.village)?.isOpen(entry);
  const distance = (entry: Entry) => places.get(entry.village)?.distanceKm ?? 0;

  const q = filters.query.trim().slice(0, MAX_QUERY_LENGTH);
  const isWanted =
    q !== '' &&
    village.neighbours.length > 0 &&
    filters.kind === 'merchant' &&
    !filters.nearby &&
    !filters.favourites &&
    !results.some(isOpen);

  const [asked, setAsked] = useState<{q: string; openAt: string}>();
  useEffect(() => {
    const ask = () => setAsked({q, openAt: new Date().toISOString()});
    const timer = isWanted ? setTimeout(ask, TYPING_PAUSE_MS) : undefined;
    return () => clearTimeout(timer);
  }, [q, isWanted]);

  const {data} = useRead('GET /villages/:slug/entries', {
    query: {...asked, kind: 'merchant', scope: 'nearby'},
    skip: !isWanted || asked?.q !== q,
    save: false,
  });
  return (data?.items ?? [])
    .filter(entry => entry.village !== village.slug && isOpen(entry))
    .sort((a, b) => distance(a) - distance(b))
    .slice(0, MOST_SHOWN);
}
