import {familyOf} from '../lexicon/meaning';
import type {Looks, MatchProfile} from '../profile';
import {compareAccessories, compareColours} from './colours';
import {shared, totalOf, type Evidence} from './evidence';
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

/** An object named in passing needs more than its type and date to match. */
const AS_COMPANION: Evidence = {points: -1.5};

const holdsOneLike = ({companions}: MatchProfile, {subject}: Looks) =>
  companions?.some(it => it.subject === subject) ?? false;

const haveSameSubject = (one: Looks, other: Looks) =>
  !one.subject || !other.subject || one.subject === other.subject;

export const mayBeSameSubject = (one: MatchProfile, other: MatchProfile) =>
  one.category === other.category &&
  (haveSameSubject(one, other) ||
    holdsOneLike(one, other) ||
    holdsOneLike(other, one));

export const isFoundTooEarly = ({daysAfter}: Pair) =>
  daysAfter < -MOST_DAYS_BEFORE;

const areNamedAlike = (one: MatchProfile, other: MatchProfile) =>
  shared(one.headline, other.words).length > 0 ||
  shared(other.headline, one.words).length > 0;

/** Whether they could be taken for each other, unlike a cap and a glove. */
export function areOfOneSort(one: MatchProfile, other: MatchProfile): boolean {
  if (one.subject !== other.subject) {
    return false;
  }
  const [ours, theirs] = [one.traits.variety?.[0], other.traits.variety?.[0]];
  if (ours && theirs) {
    return familyOf(ours) === familyOf(theirs);
  }
  return one.subject !== null || areNamedAlike(one, other);
}

function compareSubjects({lost, found}: Pair): Evidence {
  const code = lost.category === 'animal' ? 'species' : 'type';
  if (lost.subject && found.subject) {
    const isUnusualAnimal =
      code === 'species' && lost.subject !== 'cat' && lost.subject !== 'dog';
    return {points: isUnusualAnimal ? 0.7 : 0, reason: {code}};
  }
  return {points: areNamedAlike(lost, found) ? 0 : -3};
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

function weighSubjects(pair: Pair, rarity: Rarity): Evidence[] {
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

/** A report as if it were about each of its companions of that subject. */
const retold = (profile: MatchProfile, {subject}: Looks) =>
  (profile.companions ?? [])
    .filter(it => it.subject === subject)
    .map(looks => ({...profile, ...looks}));

/** All that speaks for or against a pair, on the reading that suits it best. */
export function weigh(pair: Pair, rarity: Rarity): Evidence[] {
  const {lost, found} = pair;
  const readings = [
    ...retold(lost, found).map(it => ({...pair, lost: it})),
    ...retold(found, lost).map(it => ({...pair, found: it})),
  ].map(reading => [...weighSubjects(reading, rarity), AS_COMPANION]);
  if (haveSameSubject(lost, found)) {
    readings.unshift(weighSubjects(pair, rarity));
  }
  return readings.reduce((best, it) =>
    totalOf(it) > totalOf(best) ? it : best,
  );
}
