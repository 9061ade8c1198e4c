import {TITLE_WEIGHT, buildPostings, type WeightedText} from './postings';
import {CIRCUMSTANCES, phraseOf, readQuery, type Query} from './query';
import {termOf} from './terms';
import {sameWordMatches, wordMatches, type Matches} from './wordMatches';

export interface Hit<Item> {
  item: Item;
  score: number;
}

export interface TextIndex<Item> {
  /** Best first, and in the items' own order on a tie. */
  search(query: string): Hit<Item>[];
}

/** A score for each item's position. */
type Scores = Map<number, number>;

/** What a word adds for each text it is found in, beyond the best one. */
const ECHO = 0.05;
const OPTIONAL_WORD_SCORE = 0.2;
/** Lighter texts, such as descriptions, do not answer half a query. */
const TELLING_WEIGHT = 4;

function scoresOf(matches: Matches): Scores {
  const scores: Scores = new Map();
  matches.forEach((closeness, {source, items}) => {
    const score = closeness * source.weight;
    for (const item of items) {
      const before = scores.get(item) ?? 0;
      scores.set(
        item,
        Math.max(before, score) + ECHO * Math.min(before, score),
      );
    }
  });
  return scores;
}

/** The items that match the most words, provided that is `atLeast` of them. */
function bestCovered(scoresByWord: Scores[], atLeast: number): Scores {
  const totals: Scores = new Map();
  const counts = new Map<number, number>();
  let most = atLeast;
  for (const scores of scoresByWord) {
    scores.forEach((score, item) => {
      const count = (counts.get(item) ?? 0) + 1;
      counts.set(item, count);
      totals.set(item, (totals.get(item) ?? 0) + score);
      most = Math.max(most, count);
    });
  }
  counts.forEach((count, item) => count < most && totals.delete(item));
  return totals;
}

/**
 * Indexes items by their texts. `lexicon` holds the terms of a field's everyday
 * words: they are taken as typed, and they carry a query that nothing matches
 * whole ("du pain frais", "mon chien boite"). It also holds the phrases that are
 * never answered in part ("maison de retraite").
 */
export function createIndex<Item>(
  items: readonly Item[],
  textsOf: (item: Item) => WeightedText[],
  lexicon: ReadonlySet<string> = new Set(),
): TextIndex<Item> {
  const postings = buildPostings(items.map(textsOf));
  const isKnown = (word: string) => lexicon.has(termOf(word));

  function favourTitlesWith(word: string, scores: Scores) {
    for (const passage of sameWordMatches(postings, word).keys()) {
      if (passage.source.weight >= TITLE_WEIGHT) {
        for (const item of passage.items) {
          const score = scores.get(item);
          if (score !== undefined) {
            scores.set(item, score + OPTIONAL_WORD_SCORE);
          }
        }
      }
    }
  }

  function byKnownWords({required, isSentence}: Query): Scores {
    const known = required.filter(isKnown);
    const things = known.filter(word => !CIRCUMSTANCES.has(word));
    const telling = (word: string) =>
      [...sameWordMatches(postings, word)].filter(
        ([{source}]) => source.weight >= TELLING_WEIGHT,
      );
    const asked = things.length > 0 ? things : known;
    const scoresByWord = asked.map(word => scoresOf(new Map(telling(word))));
    if (lexicon.has(phraseOf(required))) {
      return bestCovered(scoresByWord, known.length);
    }
    const scores = bestCovered(scoresByWord, 1);
    // The first word says what is wanted: "ourlet pantalon" is no clothes shop.
    const [wanted] = scoresByWord;
    return isSentence
      ? scores
      : new Map([...scores].filter(([item]) => wanted?.has(item)));
  }

  function search(text: string): Hit<Item>[] {
    const query = readQuery(text);
    const {required, optional} = query;
    const complete = bestCovered(
      required.map(word =>
        scoresOf(wordMatches(postings, word, isKnown(word))),
      ),
      required.length,
    );
    const scores = complete.size > 0 ? complete : byKnownWords(query);
    optional.forEach(word => favourTitlesWith(word, scores));
    return [...scores]
      .sort((a, b) => b[1] - a[1] || a[0] - b[0])
      .map(hit => ({item: items[hit[0]] as Item, score: hit[1]}));
  }

  return {search};
}
