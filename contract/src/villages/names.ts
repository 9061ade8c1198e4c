import {wordsOf} from '../text/fold';

/** A name as searches compare it: "St-Étienne" and "saint etienne" are the same. */
export function foldName(name: string): string {
  return wordsOf(name)
    .join(' ')
    .replace(/\bst(e?) /g, 'saint$1 ');
}
