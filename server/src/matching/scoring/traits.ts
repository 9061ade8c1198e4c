import type {MatchReason} from '@village/contract/lostfound/details';
import {familyOf, type Trait} from '../lexicon/meaning';
import type {MatchProfile} from '../profile';
import type {Evidence} from './evidence';

interface Weights {
  same: number;
  different: number;
  /** Between two values of one family; a third of `different` unless given. */
  siblings?: number;
  reason?: MatchReason;
}

const WEIGHTS: Record<Trait, Weights> = {
  variety: {same: 0.8, different: -9, siblings: -1.5},
  breed: {same: 2.2, different: -5, reason: {code: 'breed'}},
  brand: {same: 1.6, different: -6, siblings: 0, reason: {code: 'brand'}},
  model: {same: 1.2, different: -4},
  sex: {same: 0.5, different: -4.5},
  age: {same: 0.4, different: -3, siblings: 0},
  size: {same: 0.2, different: -1.5},
  hair: {same: 0.8, different: -3},
  eyes: {same: 0.6, different: -1.5},
  collar: {same: 0.4, different: -3.5},
  identified: {same: 0.2, different: -3},
  material: {same: 0.7, different: -2.5, siblings: -1},
  motif: {same: 2.2, different: -4, reason: {code: 'details'}},
  opens: {same: 0.5, different: -3},
  count: {same: 1.2, different: -2.5},
};

const LOST_COLLAR = -0.8;
const COUNT_OFF_BY_ONE = -0.8;

function pointsFor(name: Trait, lost: string, found: string): number {
  const {same, different, siblings = different / 3} = WEIGHTS[name];
  if (lost === found) {
    return same;
  }
  if (name === 'collar' && found === 'no') {
    return LOST_COLLAR;
  }
  if (name === 'count' && Math.abs(Number(lost) - Number(found)) === 1) {
    return COUNT_OFF_BY_ONE;
  }
  if (lost.startsWith(`${found}/`) || found.startsWith(`${lost}/`)) {
    return same * 0.6;
  }
  return familyOf(lost) === familyOf(found) ? siblings : different;
}

/** Weighs each trait that both reports state, by its best-agreeing values. */
export function compareTraits(
  lost: MatchProfile,
  found: MatchProfile,
): Evidence[] {
  const evidence: Evidence[] = [];
  for (const name of Object.keys(lost.traits) as Trait[]) {
    let points = -Infinity;
    for (const theirs of found.traits[name] ?? []) {
      for (const ours of lost.traits[name] ?? []) {
        points = Math.max(points, pointsFor(name, ours, theirs));
      }
    }
    if (points > -Infinity) {
      const {same, reason} = WEIGHTS[name];
      evidence.push({points, reason: points === same ? reason : undefined});
    }
  }
  return evidence;
}
