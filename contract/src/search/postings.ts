import {wordsOf} from '../text/fold';
import {termOf} from './terms';

/** Texts of this weight name their item. */
export const TITLE_WEIGHT = 10;

export interface WeightedText {
  text: string;
  weight: number;
  /** Words lent to the item, such as its category's, rather than its own. */
  borrowed?: boolean;
}

/** A text, with the positions of the items that have it. */
export interface Passage {
  source: WeightedText;
  items: number[];
}

export interface Postings {
  /** The distinct folded words. */
  words: string[];
  byWord: Map<string, Passage[]>;
  /** The words that share a singular. */
  byTerm: Map<string, string[]>;
  /** Titles' punctuated words run together, as in "ptit" for "P’tit". */
  byJoinedWord: Map<string, Passage[]>;
}

function listAt<Value>(map: Map<string, Value[]>, key: string): Value[] {
  let list = map.get(key);
  if (!list) {
    list = [];
    map.set(key, list);
  }
  return list;
}

/** A `WeightedText` object that several items share is read only once. */
export function buildPostings(textsByItem: WeightedText[][]): Postings {
  const byWord = new Map<string, Passage[]>();
  const byJoinedWord = new Map<string, Passage[]>();
  const passages = new Map<WeightedText, Passage>();
  // Folding is the costly step, and most tokens come back many times.
  const folded = new Map<string, string[]>();

  function read(source: WeightedText): Passage {
    const passage: Passage = {source, items: []};
    for (const token of source.text.split(' ')) {
      let words = folded.get(token);
      if (!words) {
        words = wordsOf(token);
        folded.set(token, words);
      }
      for (const word of words) {
        const list = listAt(byWord, word);
        if (list[list.length - 1] !== passage) {
          list.push(passage);
        }
      }
      if (words.length > 1 && source.weight >= TITLE_WEIGHT) {
        listAt(byJoinedWord, words.join('')).push(passage);
      }
    }
    passages.set(source, passage);
    return passage;
  }

  textsByItem.forEach((texts, item) => {
    for (const source of texts) {
      if (source.text) {
        (passages.get(source) ?? read(source)).items.push(item);
      }
    }
  });

  const words = [...byWord.keys()];
  const byTerm = new Map<string, string[]>();
  for (const word of words) {
    listAt(byTerm, termOf(word)).push(word);
  }
  return {words, byWord, byTerm, byJoinedWord};
}
