import type {Day} from '@village/contract/api';
import type {
  MatchReason,
  MatchStrength,
} from '@village/contract/lostfound/details';
import {daysBetween} from '@village/contract/time/days';
import {compareChips} from './chip';
import type {MatchProfile} from './profile';
import {totalOf} from './scoring/evidence';
import {
  areOfOneSort,
  isFoundTooEarly,
  mayBeSameSubject,
  weigh,
  type Pair,
} from './scoring/pair';
import {reasonsIn} from './scoring/reasons';
import {rarityAmong, type Rarity} from './scoring/words';

export interface Matchable {
  id: string;
  kind: 'lost' | 'found';
  occurredOn: Day;
  profile: MatchProfile;
  /** From the village of the report being matched; absent in that village. */
  distanceKm?: number;
}

export interface Match<T> {
  report: T;
  strength: MatchStrength;
  reasons: MatchReason[];
}

const MOST_MATCHES = 5;
const STRONG_MARGIN = 1.5;
/** A pair is dropped when either report has a counterpart this much better. */
const OUTCLASSED_MARGIN = 2.5;

/** The more reports of a sort there are, the more two of them agree by chance. */
const thresholdAmong = (alike: number) =>
  0.7 + 0.75 * Math.log(Math.max(1, alike / 2));

function pairOf(one: Matchable, other: Matchable): Pair {
  const [lost, found] = one.kind === 'lost' ? [one, other] : [other, one];
  return {
    lost: lost.profile,
    found: found.profile,
    daysAfter: daysBetween(lost.occurredOn, found.occurredOn),
    distanceKm: Math.abs((one.distanceKm ?? 0) - (other.distanceKm ?? 0)),
  };
}

const chipsOf = (one: Matchable, other: Matchable) =>
  compareChips(one.profile.chips, other.profile.chips);

/** The reports that no rule excludes as counterparts, with their evidence. */
function scoreAll<T extends Matchable>(
  report: Matchable,
  others: readonly T[],
  rarity: Rarity,
) {
  return others.flatMap(other => {
    if (
      other.kind === report.kind ||
      !mayBeSameSubject(report.profile, other.profile) ||
      chipsOf(report, other) !== 'unknown'
    ) {
      return [];
    }
    const pair = pairOf(report, other);
    if (isFoundTooEarly(pair)) {
      return [];
    }
    const evidence = weigh(pair, rarity);
    return {other, evidence, score: totalOf(evidence)};
  });
}

/**
 * The likely counterparts of a report, best first. `open` holds the open
 * reports of both kinds: those of its own kind compete for the same finds.
 */
export function findMatches<T extends Matchable>(
  report: Matchable,
  open: readonly T[],
): Match<T>[] {
  const others = open.filter(other => other.id !== report.id);
  const certain = others
    .filter(it => it.kind !== report.kind && chipsOf(report, it) === 'equal')
    .map((other): Match<T> => ({
      report: other,
      strength: 'certain',
      reasons: [{code: 'chip'}],
    }));

  const {profile} = report;
  const peers = others.filter(it => it.profile.category === profile.category);
  const rarity = rarityAmong([profile, ...peers.map(it => it.profile)]);
  const alike = peers.filter(it => areOfOneSort(it.profile, profile));
  const threshold = thresholdAmong(alike.length + 1);

  const ranked = scoreAll({...report, distanceKm: 0}, peers, rarity)
    .filter(({score}) => score >= threshold)
    .sort((a, b) => b.score - a.score || a.other.id.localeCompare(b.other.id))
    .slice(0, MOST_MATCHES);
  const probable = ranked
    .filter(({other, score}) => {
      const outclasses = (rival: {score: number}) =>
        rival.score > score + OUTCLASSED_MARGIN;
      return (
        !ranked.some(outclasses) &&
        !scoreAll(other, peers, rarity).some(outclasses)
      );
    })
    .map(({other, score, evidence}): Match<T> => ({
      report: other,
      strength: score >= threshold + STRONG_MARGIN ? 'strong' : 'likely',
      reasons: reasonsIn(evidence),
    }));
  return [...certain, ...probable].slice(0, MOST_MATCHES);
}
