import type {Entry} from '../directory/entry';
import {DAY_MS} from '../time/days';

/** Hours are due a check after this long. */
export const HOURS_FRESH_DAYS = 180;

export function hoursAreStale(entry: Entry, now: number): boolean {
  return (
    entry.hours !== null &&
    (entry.hoursConfirmedAt === null ||
      now - Date.parse(entry.hoursConfirmedAt) > HOURS_FRESH_DAYS * DAY_MS)
  );
}

const isShop = ({kind}: Entry) => kind === 'merchant';

/** What residents miss most comes first. */
const CHECKS = {
  noHours: entry => isShop(entry) && entry.hours === null,
  unreadHours: entry => entry.hours !== null && entry.schedule === null,
  staleHours: hoursAreStale,
  noContact: entry => !entry.phone && !entry.email && !entry.website,
  noAddress: entry => isShop(entry) && !entry.address && entry.lat === null,
  noDescription: entry => !isShop(entry) && !entry.description,
} satisfies Record<string, (entry: Entry, now: number) => boolean>;

export type Gap = keyof typeof CHECKS;

export const GAPS = Object.keys(CHECKS) as Gap[];

export interface EntryToReview {
  id: string;
  entry: Entry;
  gaps: Gap[];
}

/** The entries that are incomplete or long unconfirmed, the neediest first. */
export function entriesToReview(
  entries: Entry[],
  now: number,
): EntryToReview[] {
  return entries
    .map(entry => ({
      id: entry.id,
      entry,
      gaps: GAPS.filter(gap => CHECKS[gap](entry, now)),
    }))
    .filter(({gaps}) => gaps.length > 0)
    .sort((a, b) => b.gaps.length - a.gaps.length);
}
