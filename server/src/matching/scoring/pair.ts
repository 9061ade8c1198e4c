import type {MatchProfile} from '../profile';
import {compareAccessories, compareColours} from './colours';
import {shared, type Evidence} from './evidence';
import {compareTraits} from './traits';
import {
  compareDetails,
  compareNames,
  comparePlaces,
  type Rarity,
} from './words';

export interface Pair {
  lost: MatchProfile;
  found: MatchProfile;
  daysAfter: number;
  distanceKm: number;
}

/** An owner may notice a loss a few days late. */
const MOST_DAYS_BEFORE = 3;

export const mayBeSameSubject = (one: MatchProfile, other: MatchProfile) =>
  one.category === other.category &&
  (!one.subject || !other.subject || one.subject === other.subject);

export const isFoundTooEarly = ({daysAfter}: Pair) =>
  daysAfter < -MOST_DAYS_BEFORE;

function compareSubjects({lost, found}: Pair): Evidence {
  const code = lost.category === 'animal' ? 'species' : 'type';
  if (lost.subject && found.subject) {
    const isUnusualAnimal =
      code === 'species' && lost.subject !== 'cat' && lost.subject !== 'dog';
    return {points: isUnusualAnimal ? 0.7 : 0, reason: {code}};
  }
  const isNamedAlike =
    shared(lost.headline, found.words).length > 0 ||
    shared(found.headline, lost.words).length > 0;
  return {points: isNamedAlike ? 0 : -3};
}

/** What strikes anyone who sees the animal, so that one report alone rarely says it. */
const STRIKING = ['oneEye', 'threeLegs', 'shortTail'];

function compareStriking({lost, found}: Pair): Evidence {
  const strikingIn = ({marks, traits}: MatchProfile) => [
    ...shared(marks, STRIKING),
    ...(traits.age?.includes('young/baby') ? ['baby'] : []),
  ];
  const ours = strikingIn(lost);
  const theirs = strikingIn(found);
  const oneSided =
    ours.length + theirs.length - 2 * shared(ours, theirs).length;
  return {points: -0.6 * oneSided};
}

function compareDays({daysAfter, lost}: Pair): Evidence {
  if (daysAfter < 0) {
    return {points: 0.5 * daysAfter};
  }
  const fading = lost.category === 'animal' ? 0.55 : 0.7;
  return {
    points: 1.2 - fading * Math.log1p(daysAfter / 2),
    reason: {code: 'date', daysAfter},
  };
}

function compareVillages({distanceKm, lost}: Pair): Evidence {
  const roamingKm = lost.subject === 'dog' ? 12 : 6;
  return {points: -Math.log1p(distanceKm / roamingKm)};
}

/** All that speaks for or against a pair. */
export function weigh(pair: Pair, rarity: Rarity): Evidence[] {
  const {lost, found} = pair;
  return [
    compareColours(lost, found),
    ...compareTraits(lost, found),
    compareAccessories(lost, found),
    compareNames(lost, found, rarity),
    compareDetails(lost, found, rarity),
    pair.distanceKm === 0
      ? comparePlaces(lost, found, rarity)
      : compareVillages(pair),
    compareStriking(pair),
    compareSubjects(pair),
    compareDays(pair),
  ];
}
