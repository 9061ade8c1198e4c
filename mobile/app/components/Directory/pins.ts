import type {Entry} from '@village/contract/directory/entry';

/** A map pin for each entry that has a position. */
export function pinsOf(entries: Entry[]) {
  return entries.flatMap(({id, name, lat, lng}) =>
    lat === null || lng === null ? [] : {id, title: name, lat, lng},
  );
}
