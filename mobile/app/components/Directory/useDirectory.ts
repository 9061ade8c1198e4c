import {CATEGORIES} from '@village/contract/directory/categories';
import {GROUP_IDS} from '@village/contract/directory/categoryGroups';
import type {Entry} from '@village/contract/directory/entry';
import {indexEntries} from '@village/contract/search/entrySearch';
import {useEffect, useMemo} from 'react';

import {useNow} from '../../common/useNow';
import {useVillage} from '../../common/useVillage';
import {useRead} from '../../services/api/useRead';
import {useFavourites} from './favourites/useFavourites';
import {onSegment, otherKind, type Filters} from './filters';
import {findEntries, narrowEntries} from './selectEntries';
import {useEntries} from './useEntries';

const NO_ENTRIES: Entry[] = [];
const INDEX_DELAY_MS = 300;

export type Directory = ReturnType<typeof useDirectory>;

/** What the tab shows for its filters, all worked out on the device. */
export function useDirectory(filters: Filters) {
  const village = useVillage();
  const now = useNow();
  const favourites = useFavourites();
  const own = useEntries();
  const lacksFavourite =
    filters.favourites &&
    own.data?.items.filter(({id}) => favourites.has(id)).length !==
      favourites.size;
  const around = useRead('GET /villages/:slug/entries', {
    query: {scope: 'nearby'},
    skip:
      !(filters.nearby || lacksFavourite) || village.neighbours.length === 0,
  });
  const reading = around.data ? around : own;
  const entries = reading.data?.items ?? NO_ENTRIES;

  // Once the list is drawn, and before the first letter has to wait for it.
  useEffect(() => {
    const timer = setTimeout(() => indexEntries(entries), INDEX_DELAY_MS);
    return () => clearTimeout(timer);
  }, [entries]);

  const found = useMemo(
    () => findEntries(entries, filters.query, village),
    [entries, filters.query, village],
  );

  const {results, countElsewhere} = useMemo(() => {
    const narrow = (by: Filters) =>
      narrowEntries(found, by, {village, now, favourites});
    const isLookingFor = filters.query.trim() !== '' || filters.favourites;
    return {
      results: narrow(filters),
      countElsewhere: isLookingFor
        ? narrow(onSegment(filters, otherKind(filters.kind))).length
        : 0,
    };
  }, [found, filters, village, now, favourites]);

  const groups = useMemo(() => {
    const held = new Set(
      entries
        .filter(entry => entry.kind === filters.kind)
        .map(entry => CATEGORIES[entry.category].group),
    );
    return GROUP_IDS.filter(group => held.has(group));
  }, [entries, filters.kind]);

  return {
    reading,
    /** The neighbours' entries, while they are asked for or may hold a favourite. */
    around,
    entries,
    results,
    /** How many the other segment would show for the same search. */
    countElsewhere,
    /** Those that hold an entry of this segment. */
    groups,
  };
}
