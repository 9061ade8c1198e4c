import type {Colour, Subject} from '@village/contract/lostfound/details';

/**
 * A property whose values exclude one another. A value may be a path
 * ("hound/beagle"), which agrees with its parent and is close to its siblings.
 */
export type Trait =
  | 'variety'
  | 'breed'
  | 'brand'
  | 'model'
  | 'sex'
  | 'age'
  | 'size'
  | 'hair'
  | 'eyes'
  | 'collar'
  | 'identified'
  | 'material'
  | 'motif'
  | 'opens'
  | 'count';

export const familyOf = (value: string) => value.split('/', 1)[0];

/** A word that changes how its neighbours are read. */
export type Cue =
  | 'filler'
  | 'negation'
  | 'doubt'
  | 'place'
  | 'name'
  | 'aside'
  | 'scenery'
  | 'possessive'
  | 'on'
  | 'in'
  | 'with';

export interface Meaning {
  subject?: Subject;
  colour?: Colour;
  /** Something with a colour of its own, which is not the main colour. */
  part?: 'body' | 'eyes' | 'accessory' | 'other';
  /** English puts the colour before the noun. */
  english?: boolean;
  traits?: Partial<Record<Trait, string>>;
  /** A distinctive feature, under one name for all its synonyms. */
  mark?: string;
  /** Also a pet's name when it has a capital: Caramel, Noisette. */
  nameLike?: boolean;
  /** A colour only on jewellery: "argent" is also money. */
  metal?: boolean;
  /** A name may be written on it: a capitalised word that follows is one. */
  bearsName?: boolean;
  /** A place that most villages have, under one name for all its synonyms. */
  spot?: string;
  cue?: Cue;
}

/** Comma-separated phrases, folded and in the singular, and what they mean. */
export type Entry = [phrases: string, meaning: Meaning];

export function entries<Key extends string>(
  table: Partial<Record<Key, string>>,
  meaningOf: (key: Key) => Meaning,
): Entry[] {
  return (Object.entries(table) as [Key, string][]).map(([key, phrases]) => [
    phrases,
    meaningOf(key),
  ]);
}

/** The phrases for each value of a trait, with what they all imply. */
export function trait(
  name: Trait,
  table: Record<string, string>,
  implied: Meaning = {},
): Entry[] {
  return entries(table, value => ({
    ...implied,
    traits: {...implied.traits, [name]: value},
  }));
}

export const varieties = (subject: Subject, table: Record<string, string>) =>
  trait('variety', table, {subject});

export const marks = (table: Record<string, string>, implied: Meaning = {}) =>
  entries(table, mark => ({...implied, mark}));

/** Named parts, each as its French then its English phrases. */
export function parts(
  part: Meaning['part'],
  table: Record<string, [french: string, english: string]>,
): Entry[] {
  return Object.entries(table).flatMap(([mark, [french, english]]): Entry[] => [
    [french, {part, mark}],
    [english, {part, mark, english: true}],
  ]);
}
