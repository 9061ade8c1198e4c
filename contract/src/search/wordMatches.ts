import {TITLE_WEIGHT, type Passage, type Postings} from './postings';
import {LINKING_WORDS} from './query';
import {termOf} from './terms';
import {correctionsOf} from './typos';

/** Each passage that answers a typed word, with how well, from 0 to 1. */
export type Matches = Map<Passage, number>;

const CLOSENESS = {
  same: 1,
  typo: 0.7,
  start: 0.6,
  /** "pain" is a whole word, so it is hardly the start of "Paintball". */
  startOfAnother: 0.3,
};

const passagesOf = (postings: Postings, words: string[]) =>
  words.flatMap(word => postings.byWord.get(word) ?? []);

/** The passages that hold the word itself, singular or plural. */
export function sameWordMatches(postings: Postings, word: string): Matches {
  const passages = [
    ...passagesOf(postings, postings.byTerm.get(termOf(word)) ?? []),
    ...(postings.byJoinedWord.get(word) ?? []),
  ];
  const leastWeight = LINKING_WORDS.has(word) ? TITLE_WEIGHT : 0;
  return new Map(
    passages
      .filter(({source}) => source.weight >= leastWeight)
      .map(passage => [passage, CLOSENESS.same]),
  );
}

/** Outside titles, a short or finished word starts too many unrelated ones. */
function mayStartIn({source}: Passage, word: string, isFinished: boolean) {
  if (source.weight >= TITLE_WEIGHT) {
    return true;
  }
  return isFinished ? !source.borrowed && word.length >= 5 : word.length >= 3;
}

/**
 * The word itself and the words that it starts; failing both, its corrections.
 * A word known to be finished and rightly spelt is never corrected: a village
 * with no butcher must not answer "boucher" with "Le Bûcher".
 */
export function wordMatches(
  postings: Postings,
  word: string,
  isFinished: boolean,
): Matches {
  const matches = sameWordMatches(postings, word);
  const add = (passages: Passage[], closeness: number) => {
    for (const passage of passages) {
      matches.set(passage, matches.get(passage) ?? closeness);
    }
  };
  const longer = postings.words.filter(other => other.startsWith(word));
  add(
    passagesOf(postings, longer).filter(passage =>
      mayStartIn(passage, word, isFinished),
    ),
    isFinished ? CLOSENESS.startOfAnother : CLOSENESS.start,
  );
  if (matches.size === 0 && !isFinished) {
    add(
      passagesOf(postings, correctionsOf(word, postings.words)),
      CLOSENESS.typo,
    );
  }
  return matches;
}
