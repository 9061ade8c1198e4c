import type {Subject} from '@village/contract/lostfound/details';
import {stemOf} from '../lexicon/spelling';
import {isOtherThing} from './subject';
import type {Clause, Term} from './terms';

/** Bounds the size of a profile, and what stuffing a report with words can gain. */
const MOST_WORDS = 30;

const distinct = (words: string[]) => [...new Set(words)].slice(0, MOST_WORDS);
const stems = (terms: Term[]) =>
  distinct(terms.map(({text, spot}) => spot ?? stemOf(text)));

const isPhoneOrCount = (text: string) =>
  /^(\d{1,2}|\d{9,}|\d+h\d*)$/.test(text);
const isTelling = ({text, cue}: Term) =>
  !cue && text.length > 1 && !isPhoneOrCount(text);

/** The words outside the lexicon, which only their rarity can weigh. */
export function readWords(clauses: Clause[]): string[] {
  return stems(
    clauses
      .flat()
      .filter(term =>
        term.role ? term.role === 'name' : !term.known && term.text.length > 2,
      )
      .filter(isTelling),
  );
}

/** What a pet answers to, or what is written on an object. */
export function readNames(clauses: Clause[]): string[] {
  return stems(
    clauses.flat().filter(term => term.role === 'name' && isTelling(term)),
  );
}

export function readPlace(field: Clause[], clauses: Clause[]): string[] {
  // In a text, the town hall is where things are handed in.
  const inText = clauses
    .flat()
    .filter(({role, spot}) => (spot ? spot !== 'townHall' : role === 'place'));
  return stems([...field.flat(), ...inText].filter(isTelling));
}

/** Features and, for an object, what it holds. Every cat has paws: a body part is none. */
export function readMarks(
  clauses: Clause[],
  subject: Subject | null,
  isAnimal: boolean,
): string[] {
  const markOf = (term: Term) => {
    if (!isAnimal && !term.mark && isOtherThing(term, subject)) {
      return term.traits?.variety ?? term.subject;
    }
    return term.part === 'body' ? undefined : term.mark;
  };
  return distinct(
    clauses.flat().flatMap(term => (term.role ? [] : (markOf(term) ?? []))),
  );
}
