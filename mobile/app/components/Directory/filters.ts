import type {ActivityWish} from '@village/contract/directory/activityFinder';
import type {GroupId} from '@village/contract/directory/categoryGroups';
import type {EntryKind} from '@village/contract/directory/entry';

/** What narrows a segment's list, besides the search. */
export interface Narrowing extends ActivityWish {
  group: GroupId | null;
  openNow: boolean;
  favourites: boolean;
  volunteers: boolean;
}

export interface Filters extends Narrowing {
  kind: EntryKind;
  query: string;
  nearby: boolean;
}

export type ChangeFilters = (changes: Partial<Filters>) => void;

export interface FilterProps {
  filters: Filters;
  onChange: ChangeFilters;
}

export const NO_NARROWING: Narrowing = {
  group: null,
  openNow: false,
  favourites: false,
  volunteers: false,
  age: null,
  weekday: null,
};

export function isNarrowed(filters: Filters): boolean {
  const names = Object.keys(NO_NARROWING) as (keyof Narrowing)[];
  return names.some(name => filters[name] !== NO_NARROWING[name]);
}

export function otherKind(kind: EntryKind): EntryKind {
  return kind === 'merchant' ? 'association' : 'merchant';
}

/** The other segment has other chips, so only those of both carry over. */
export function onSegment(filters: Filters, kind: EntryKind): Filters {
  return kind === filters.kind
    ? filters
    : {...filters, ...NO_NARROWING, favourites: filters.favourites, kind};
}
