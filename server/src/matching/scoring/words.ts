import type {MatchProfile} from '../profile';
import {NOTHING, shared, sumOf, type Evidence} from './evidence';

/** From 1 for a word that only a pair of reports holds, down to 0 for a common one. */
export type Rarity = (word: string) => number;

export function rarityAmong(profiles: readonly MatchProfile[]): Rarity {
  const counts = new Map<string, number>();
  for (const {words, marks, place} of profiles) {
    for (const word of new Set([...words, ...marks, ...place])) {
      counts.set(word, (counts.get(word) ?? 0) + 1);
    }
  }
  // The padding keeps a word rare in a village with a handful of reports.
  const total = profiles.length + 20;
  return word =>
    Math.log(total / Math.max(2, counts.get(word) ?? 0)) / Math.log(total / 2);
}

const DETAILS = {code: 'details'} as const;

export function compareNames(
  lost: MatchProfile,
  found: MatchProfile,
  rarity: Rarity,
): Evidence {
  const same = [
    ...shared(lost.names, found.words),
    ...shared(found.names, lost.words),
  ];
  if (same.length > 0) {
    return {points: 2.5 * Math.max(...same.map(rarity)), reason: DETAILS};
  }
  return lost.names.length > 0 && found.names.length > 0
    ? {points: -4}
    : NOTHING;
}

export function compareDetails(
  lost: MatchProfile,
  found: MatchProfile,
  rarity: Rarity,
): Evidence {
  const marks = shared(lost.marks, found.marks);
  const words = shared(lost.words, found.words).filter(
    word => !lost.place.includes(word) && !found.place.includes(word),
  );
  const points =
    Math.min(4.5, 1.6 * sumOf(marks, rarity)) +
    Math.min(3, 1.2 * sumOf(words, rarity));
  // Each points out features, and none of them the same.
  const unconfirmed =
    marks.length > 0 ? 0 : Math.min(lost.marks.length, found.marks.length, 2);
  return {
    points: points - 0.8 * unconfirmed,
    reason: points >= 1 ? DETAILS : undefined,
  };
}

export function comparePlaces(
  lost: MatchProfile,
  found: MatchProfile,
  rarity: Rarity,
): Evidence {
  const same = shared(lost.place, found.place);
  const hinted = [
    ...shared(lost.place, found.words),
    ...shared(found.place, lost.words),
  ];
  if (same.length + hinted.length === 0) {
    // An animal wanders; an object stays where it fell.
    return lost.category === 'object' ? {points: -0.5} : NOTHING;
  }
  const points = 1.3 * Math.max(...[...same, ...hinted].map(rarity));
  return {points, reason: same.length > 0 ? {code: 'place'} : undefined};
}
