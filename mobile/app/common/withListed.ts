import type {Reading} from '../services/api/reading';

/** A detail that was never opened is still readable offline, from the saved list that holds it. */
export function withListed<Item extends {id: string}>(
  detail: Reading<Item>,
  id: string,
  listed: Item[] = [],
): Reading<Item> {
  return detail.data || detail.error?.isGone
    ? detail
    : {...detail, data: listed.find(item => item.id === id)};
}
