import {
  activitiesFor,
  isWishing,
  openVolunteerCalls,
} from '@village/contract/directory/activityFinder';
import {CATEGORIES} from '@village/contract/directory/categories';
import type {Entry} from '@village/contract/directory/entry';
import {isOpenAt} from '@village/contract/hours/openState';
import {rankEntries} from '@village/contract/search/entrySearch';
import {today} from '@village/contract/time/clock';
import type {Village} from '@village/contract/villages/village';

import type {Filters} from './filters';

interface Surroundings {
  village: Village;
  now: number;
  favourites: ReadonlySet<string>;
}

/** The village and its neighbours by slug, each judged by its own clock. */
export function placesOf(village: Village, now: number) {
  return new Map(
    [{...village, distanceKm: 0}, ...village.neighbours].map(place => [
      place.slug,
      {
        distanceKm: place.distanceKm,
        isOpen: isOpenAt(place, now),
        today: today(place.clock, now),
      },
    ]),
  );
}

/**
 * The entries that answer a query, of both kinds, the nearest village first
 * among equals. A saved list may hold a former neighbour's, which are dropped.
 */
export function findEntries(
  entries: readonly Entry[],
  query: string,
  {slug, neighbours}: Village,
): Entry[] {
  const slugs = [slug, ...neighbours.map(neighbour => neighbour.slug)];
  const nearness = (entry: Entry) => slugs.indexOf(entry.village);
  return rankEntries(entries, query)
    .filter(hit => nearness(hit.item) >= 0)
    .sort((a, b) => b.score - a.score || nearness(a.item) - nearness(b.item))
    .map(hit => hit.item);
}

/** Those that the segment and its chips let through, in the same order. */
export function narrowEntries(
  entries: Entry[],
  filters: Filters,
  {village, now, favourites}: Surroundings,
): Entry[] {
  const places = placesOf(village, now);
  return entries.filter(entry => {
    const place = places.get(entry.village);
    return (
      place &&
      entry.kind === filters.kind &&
      (!filters.group || CATEGORIES[entry.category].group === filters.group) &&
      (!filters.favourites || favourites.has(entry.id)) &&
      (!filters.openNow || place.isOpen(entry)) &&
      (!isWishing(filters) || activitiesFor(entry, filters).length > 0) &&
      (!filters.volunteers || openVolunteerCalls(entry, place.today).length > 0)
    );
  });
}
