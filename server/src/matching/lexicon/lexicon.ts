import {ANIMAL_FEATURES} from './animalFeatures';
import {ANIMALS} from './animals';
import {COAT_COLOURS, OBJECT_COLOURS} from './colours';
import {GRAMMAR} from './grammar';
import type {Entry, Meaning} from './meaning';
import {OBJECT_FEATURES} from './objectFeatures';
import {OBJECTS} from './objects';
import {createSpeller} from './spelling';

export interface Lexicon {
  phrases: ReadonlyMap<string, Meaning>;
  spell(word: string): string;
}

const phrasesIn = (table: Entry[]) =>
  table.flatMap(([list, meaning]) =>
    list.split(/,\s*/).map(phrase => ({words: phrase.split(' '), meaning})),
  );

function createLexicon(vocabulary: Entry[]): Lexicon {
  const descriptive = phrasesIn(vocabulary);
  const grammar = phrasesIn(GRAMMAR);
  const spell = createSpeller(
    [...descriptive, ...grammar].map(({words}) => words),
    descriptive.flatMap(({words}) => words),
  );
  const keyOf = (words: string[]) => words.map(spell).join(' ');

  const phrases = new Map<string, Meaning>();
  for (const {words, meaning} of descriptive) {
    const earlier = phrases.get(keyOf(words));
    const traits = {...earlier?.traits, ...meaning.traits};
    phrases.set(keyOf(words), {...earlier, ...meaning, traits});
  }
  for (const {words, meaning} of grammar) {
    phrases.set(keyOf(words), phrases.get(keyOf(words)) ?? meaning);
  }
  return {phrases, spell};
}

/** One per category, since a "collier" or a "chat" is not the same thing in each. */
export const LEXICONS = {
  animal: createLexicon([...ANIMALS, ...ANIMAL_FEATURES, ...COAT_COLOURS]),
  object: createLexicon([...OBJECTS, ...OBJECT_FEATURES, ...OBJECT_COLOURS]),
};
