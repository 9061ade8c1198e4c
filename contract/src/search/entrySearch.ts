import type {Entry} from '../directory/entry';
import {fold} from '../text/fold';
import {entryLexicon, entryTexts} from './entryTexts';
import {createIndex, type Hit, type TextIndex} from './textIndex';

/** Puts any score of a dormant club below any other score. */
const DORMANT_FACTOR = 1e-4;

/** A club that nobody could reach or join, as most are in the national register. */
function isDormant(entry: Entry): boolean {
  const hasContact =
    entry.phone || entry.email || entry.website || entry.socialLinks.length > 0;
  return (
    entry.kind === 'association' &&
    (entry.dissolved || (!hasContact && entry.activities.length === 0))
  );
}

const orders = new WeakMap<readonly Entry[], Entry[]>();
const indexes = new WeakMap<readonly Entry[], TextIndex<Entry>>();

/** By name, with dormant clubs last. Worked out once for each array. */
export function orderEntries<Item extends Entry>(
  entries: readonly Item[],
): Item[] {
  if (!orders.has(entries)) {
    const keyed = entries.map(entry => ({
      entry,
      key: `${isDormant(entry) ? 1 : 0}${fold(entry.name)} ${entry.id}`,
    }));
    keyed.sort((a, b) => (a.key < b.key ? -1 : 1));
    orders.set(
      entries,
      keyed.map(({entry}) => entry),
    );
  }
  return orders.get(entries) as Item[];
}

/** Built once for each array; call it early to have the first search ready. */
export function indexEntries<Item extends Entry>(
  entries: readonly Item[],
): TextIndex<Item> {
  if (!indexes.has(entries)) {
    indexes.set(
      entries,
      createIndex(orderEntries(entries), entryTexts, entryLexicon()),
    );
  }
  return indexes.get(entries) as TextIndex<Item>;
}

/** The entries that answer a query, best first. Scores compare across lists. */
export function rankEntries<Item extends Entry>(
  entries: readonly Item[],
  query: string,
): Hit<Item>[] {
  const lively: Hit<Item>[] = [];
  const dormant: Hit<Item>[] = [];
  const hits = query.trim()
    ? indexEntries(entries).search(query)
    : orderEntries(entries).map(item => ({item, score: 1}));
  for (const hit of hits) {
    if (isDormant(hit.item)) {
      dormant.push({item: hit.item, score: hit.score * DORMANT_FACTOR});
    } else {
      lively.push(hit);
    }
  }
  return lively.concat(dormant);
}

/** A blank query gives every entry in the default order. */
export function searchEntries<Item extends Entry>(
  entries: readonly Item[],
  query: string,
): Item[] {
  return rankEntries(entries, query).map(hit => hit.item);
}
