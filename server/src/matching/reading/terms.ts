import {wordsOf} from '@village/contract/text/fold';
import {ARTICLES} from '../lexicon/grammar';
import type {Lexicon} from '../lexicon/lexicon';
import type {Meaning} from '../lexicon/meaning';

/** A phrase of the lexicon with its meaning, or a word outside it. */
export interface Term extends Meaning {
  text: string;
  known: boolean;
  capitalised: boolean;
  /** The word before it, which may be a dropped article. */
  after: string;
  /** Set by the context, when the term does not describe the subject as it stands. */
  role?: 'negated' | 'ignored' | 'place' | 'name' | 'aside';
}

export type Clause = Term[];

const LONGEST_PHRASE = 3;

function wordsIn(clause: string, lexicon: Lexicon) {
  return (clause.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [])
    .flatMap(typed =>
      wordsOf(typed).map(word => ({
        word,
        capitalised: /^\p{Lu}\p{Ll}/u.test(typed),
      })),
    )
    .flatMap(({word, capitalised}, at, all) =>
      ARTICLES.has(word)
        ? []
        : {
            text: lexicon.spell(word),
            capitalised,
            after: all[at - 1]?.word ?? '',
          },
    );
}

function termsIn(clause: string, lexicon: Lexicon): Clause {
  const words = wordsIn(clause, lexicon);
  const terms: Clause = [];
  let next = 0;
  for (const [at, word] of words.entries()) {
    if (at < next) {
      continue;
    }
    const texts = words.slice(at, at + LONGEST_PHRASE).map(({text}) => text);
    while (texts.length > 1 && !lexicon.phrases.has(texts.join(' '))) {
      texts.pop();
    }
    const text = texts.join(' ');
    const meaning = lexicon.phrases.get(text);
    terms.push({...word, ...meaning, text, known: meaning !== undefined});
    next = at + texts.length;
  }
  return terms;
}

/** Cuts a text into clauses, and each into the longest phrases that are known. */
export function clausesOf(text: string, lexicon: Lexicon): Clause[] {
  return text
    .split(/[.,;!?()\n]| - /)
    .map(clause => termsIn(clause, lexicon))
    .filter(clause => clause.length > 0);
}
