import type {Entry} from '@village/contract/directory/entry';

import {mapPaced} from '../pace';
import {mentions} from '../rows/address';
import type {Candidate} from '../rows/candidate';
import {nameKey, placeKey} from '../rows/identity';
import type {Known} from './known';

/** A row with the keys that it can be recognised by. */
export interface Keyed extends Candidate {
  place: string;
  named: string;
}

export function keyed(row: Candidate): Keyed {
  const place = placeKey(row.name, row.values.address);
  return {...row, place, named: nameKey(row.name)};
}

export const mainKey = (row: Keyed) => row.ids[0] ?? row.place;

export function keysOfEntry({id, rna, name, address}: Entry): string[] {
  const keys = [`id:${id}`, placeKey(name, address), nameKey(name)];
  return rna ? [...keys, `rna:${rna}`] : keys;
}

function push<Item>(lists: Map<string, Item[]>, key: string, item: Item) {
  const list = lists.get(key) ?? [];
  list.push(item);
  lists.set(key, list);
}

/** Two RNA numbers are two associations, whereas a shop may be drawn again on the map. */
function isAnother(row: Keyed, {entry, memory}: Known): boolean {
  const ids = [...(memory?.keys ?? []), entry?.rna ? `rna:${entry.rna}` : ''];
  const differs = (scheme: string) => {
    const inScheme = (id: string) => id.startsWith(`${scheme}:`);
    return row.ids.some(inScheme) && ids.some(inScheme);
  };
  return (
    differs('rna') ||
    differs('register') ||
    (differs('osm') && row.category !== memory?.written.category)
  );
}

/** Whether nothing tells a row from the one entry that shares its name. */
function agrees({values, kind, kindIsStated}: Keyed, entry: Entry): boolean {
  const {address = '', phone} = values;
  return (
    (!kindIsStated || kind === entry.kind) &&
    (!address ||
      !entry.address ||
      mentions(address, entry.address) ||
      mentions(entry.address, address) ||
      phone === entry.phone)
  );
}

export interface Matches {
  entryOf: Map<Keyed, Known>;
  hasNamesake(row: Keyed): boolean;
}

/**
 * Pairs rows with entries, one to one: by identifier, then by name and address,
 * then by a name that only one row and one entry are left with.
 */
export async function matchRows(
  rows: Keyed[],
  known: Known[],
): Promise<Matches> {
  const byKey = new Map<string, Known[]>();
  const liveFirst = known.toSorted((a, b) => +a.deleted - +b.deleted);
  await mapPaced(liveFirst, one => {
    const own = one.entry ? keysOfEntry(one.entry) : [];
    new Set([...own, ...(one.memory?.keys ?? [])]).forEach(key =>
      push(byKey, key, one),
    );
  });

  const entryOf = new Map<Keyed, Known>();
  const taken = new Set<Known>();
  const freeUnder = (key: string) =>
    (byKey.get(key) ?? []).filter(one => !taken.has(one));
  const pair = (row: Keyed, one: Known | undefined) => {
    if (one) {
      entryOf.set(row, one);
      taken.add(one);
    }
  };
  // A closed row may be the past life of a namesake, so only its identifier counts.
  const left = () => rows.filter(row => !entryOf.has(row) && !row.closed);

  await mapPaced(rows, row => pair(row, row.ids.flatMap(freeUnder)[0]));
  await mapPaced(left(), row => {
    const there = freeUnder(row.place).filter(one => !isAnother(row, one));
    pair(row, there.find(one => one.memory?.given[row.place]) ?? there[0]);
  });

  // In a list that was imported before, a new address is a move or a correction.
  const isRepeat = [...entryOf].some(
    ([row, one]) => one.memory?.given[mainKey(row)],
  );
  const byName = new Map<string, Keyed[]>();
  left().forEach(row => push(byName, row.named, row));
  for (const [key, [row, ...namesakes]] of byName) {
    const [one, ...others] = freeUnder(key);
    if (row && one && namesakes.length + others.length === 0) {
      const isSame =
        (isRepeat && one.memory && row.ids.length === 0) ||
        (one.entry ? agrees(row, one.entry) : !row.values.address);
      pair(row, isSame && !isAnother(row, one) ? one : undefined);
    }
  }

  return {
    entryOf,
    hasNamesake: row => byKey.get(row.named)?.[0]?.deleted === false,
  };
}
