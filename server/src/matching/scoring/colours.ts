import type {Colour} from '@village/contract/lostfound/details';
import type {MatchProfile} from '../profile';
import {NOTHING, shared, type Evidence} from './evidence';

/** Colours that two people may give to the same thing. */
const NEAR: Partial<Record<Colour, Colour[]>> = {
  beige: ['white', 'brown', 'ginger', 'yellow'],
  brown: ['ginger', 'tabby'],
  grey: ['silver', 'tabby'],
  gold: ['yellow'],
  red: ['orange', 'ginger'],
  pink: ['purple'],
  tortoiseshell: ['tricolour'],
};

/** The colours that a pattern is made of. */
const WITHIN: Partial<Record<Colour, Colour[]>> = {
  tabby: ['grey', 'brown', 'black', 'beige'],
  tortoiseshell: ['black', 'ginger', 'brown', 'beige'],
  tricolour: ['black', 'white', 'ginger', 'brown', 'beige', 'grey'],
};

const isNear = (one: Colour, other: Colour) =>
  one === other || !!NEAR[one]?.includes(other) || !!NEAR[other]?.includes(one);

const anyNear = (ours: Colour[], theirs: Colour[]) =>
  ours.some(one => theirs.some(other => isNear(one, other)));

/** Names the pattern that a list of colours amounts to. A ginger tabby is first of all ginger. */
function coatOf({category, subject, colours, patches}: MatchProfile): Colour[] {
  // Breeders call a grey cat or dog blue.
  if ((subject === 'cat' || subject === 'dog') && colours.includes('blue')) {
    return colours.map(colour => (colour === 'blue' ? 'grey' : colour));
  }
  if (category === 'object' || colours.length + patches.length < 2) {
    return colours;
  }
  const has = (colour: Colour) =>
    colours.includes(colour) || patches.includes(colour);
  if (has('black') && has('white') && (has('ginger') || has('brown'))) {
    return has('tabby') ? colours : ['tricolour'];
  }
  if (subject === 'cat' && !has('tabby') && has('black') && has('ginger')) {
    return ['tortoiseshell'];
  }
  return has('ginger') ? colours.filter(colour => colour !== 'tabby') : colours;
}

/** The colours of a coat that nothing in the other report accounts for. */
function unexplained(coat: Colour[], other: MatchProfile): Colour[] {
  const seen = [...other.colours, ...coatOf(other), ...other.patches];
  if (other.category === 'object') {
    seen.push(...other.accessory);
  }
  return coat.filter(
    colour =>
      !seen.some(
        their => isNear(colour, their) || WITHIN[their]?.includes(colour),
      ),
  );
}

export function compareColours(
  lost: MatchProfile,
  found: MatchProfile,
): Evidence {
  const isAnimal = lost.category === 'animal';
  const ours = coatOf(lost);
  const theirs = coatOf(found);
  const reason = {code: isAnimal ? 'coat' : 'colour'} as const;
  // A phone in a red case is "a red phone" to whoever finds it.
  const isCaseColour =
    !isAnimal &&
    (anyNear(ours, found.accessory) || anyNear(theirs, lost.accessory));
  if (!anyNear(ours, theirs)) {
    if (isCaseColour) {
      return {points: 1, reason};
    }
    return ours.length > 0 && theirs.length > 0 ? {points: -5} : NOTHING;
  }

  const onlyOurs = unexplained(ours, found);
  const onlyTheirs = unexplained(theirs, lost);
  if (onlyOurs.length > 0 && onlyTheirs.length > 0) {
    return {points: isAnimal ? -4 : -1.5};
  }
  const omitted = [...onlyOurs, ...onlyTheirs];
  if (isAnimal && omitted.length > 0) {
    return {points: omitted.every(colour => colour === 'white') ? -0.3 : -2};
  }
  const same = shared(ours, theirs).length;
  return same === 0
    ? {points: 0.5}
    : {points: same > 1 ? 2.4 : 1.8 - 0.6 * omitted.length, reason};
}

export function compareAccessories(
  lost: MatchProfile,
  found: MatchProfile,
): Evidence {
  if (lost.accessory.length === 0 || found.accessory.length === 0) {
    return NOTHING;
  }
  if (shared(lost.accessory, found.accessory).length > 0) {
    const code = lost.category === 'animal' ? 'collar' : 'details';
    return {points: 2, reason: {code}};
  }
  return {points: anyNear(lost.accessory, found.accessory) ? 0.5 : -4};
}
