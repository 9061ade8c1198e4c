import {wordsOf} from '../text/fold';

const ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
]);

/**
 * One form for a folded word's singular and plural. It need not be the true
 * singular ("bois" gives "boi"), as long as both sides of a search agree.
 */
export function termOf(word: string): string {
  if (word.length <= 3) {
    return ABBREVIATIONS.get(word) ?? word;
  }
  if (word.length > 5 && word.endsWith('aux') && !word.endsWith('eaux')) {
    return word === 'tuyaux' ? 'tuyau' : `${word.slice(0, -3)}al`;
  }
  return word.endsWith('s') || word.endsWith('ux') ? word.slice(0, -1) : word;
}

export function termsOf(text: string): string[] {
  return wordsOf(text).map(termOf);
}
