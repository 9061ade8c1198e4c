import {soundOf} from '@village/contract/text/sound';
import {distance} from 'fastest-levenshtein';

const SHORTEST_BY_SOUND = 4;
// Below this, one wrong letter makes another word: rouge and route, lapin and sapin.
const SHORTEST_BY_EDIT = 7;

/** The word without its plural, then without its feminine ending. */
function baseForms(word: string): string[] {
  const singular = word.replace(/(?<=..)[sx]$/, '');
  return [
    word,
    singular,
    singular.replace(/(?<=...)e$/, ''),
    singular.replace(/(?<=..)([nlst])\1e$/, '$1'),
  ];
}

/** What the forms of a word outside the lexicon have in common. */
export function stemOf(word: string): string {
  return soundOf(word).replace(/(?<=...)e*[sx]?$/, '');
}

function swapsOf(word: string): string[] {
  return Array.from(
    {length: word.length - 2},
    (_, at) =>
      word.slice(0, at + 1) + word[at + 2] + word[at + 1] + word.slice(at + 3),
  );
}

/** The "grise" of "carte grise" is no word of its own, or it would hide "gris". */
function knownWords(phrases: readonly string[][]): Set<string> {
  const alone = new Set(phrases.filter(words => words.length === 1).flat());
  const isInflected = (word: string) =>
    !alone.has(word) && baseForms(word).some(form => alone.has(form));
  return new Set(phrases.flat().filter(word => !isInflected(word)));
}

/** Gives the known word behind an inflected or mistyped one, else the word. */
export function createSpeller(
  phrases: readonly string[][],
  descriptive: readonly string[],
): (word: string) => string {
  const known = knownWords(phrases);
  const targets = new Set(descriptive.filter(word => known.has(word)));
  const worthCorrecting = [...targets];
  const bySound = new Map(worthCorrecting.map(word => [soundOf(word), word]));

  const long = worthCorrecting.filter(word => word.length >= SHORTEST_BY_EDIT);

  const correct = (form: string) =>
    bySound.get(soundOf(form)) ??
    swapsOf(form).find(swap => targets.has(swap)) ??
    long.find(
      word =>
        word[0] === form[0] &&
        Math.abs(word.length - form.length) <= 1 &&
        distance(word, form) <= 1,
    );

  return word => {
    const forms = [...new Set(baseForms(word))];
    return (
      forms.find(form => known.has(form)) ??
      forms
        .filter(form => form.length >= SHORTEST_BY_SOUND && form.length < 20)
        .map(correct)
        .find(Boolean) ??
      word
    );
  };
}
