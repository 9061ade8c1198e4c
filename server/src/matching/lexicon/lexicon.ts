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

function createLexicon(vocabulary: Entry[]): Lexicon {
  const phrases = new Map<string, Meaning>();
  const split = (list: string) => list.split(/,\s*/);
  for (const [list, meaning] of vocabulary) {
    for (const phrase of split(list)) {
      const earlier = phrases.get(phrase);
      const traits = {...earlier?.traits, ...meaning.traits};
      phrases.set(phrase, {...earlier, ...meaning, traits});
    }
  }
  const words = () => [...phrases.keys()].flatMap(phrase => phrase.split(' '));
  const descriptive = [...new Set(words())];
  const grammar = new Map(
    GRAMMAR.flatMap(([list, meaning]) =>
      split(list).map(phrase => [phrase, meaning] as const),
    ),
  );
  for (const [phrase, meaning] of grammar) {
    phrases.set(phrase, phrases.get(phrase) ?? meaning);
  }
  return {phrases, spell: createSpeller(new Set(words()), descriptive)};
}

/** One per category, since a "collier" or a "chat" is not the same thing in each. */
export const LEXICONS = {
  animal: createLexicon([...ANIMALS, ...ANIMAL_FEATURES, ...COAT_COLOURS]),
  object: createLexicon([...OBJECTS, ...OBJECT_FEATURES, ...OBJECT_COLOURS]),
};
