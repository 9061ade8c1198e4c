import {categoryTexts, entryLexicon} from './entryTexts';
import {createIndex, type TextIndex} from './textIndex';

/** Below this, "pa" on its way to "pain" would pass for "passeport". */
const MIN_LETTERS = 4;

let index: TextIndex<'town-hall'> | undefined;

/** Whether a search is for the town hall, which has a page even when it has no entry. */
export function asksForTownHall(query: string): boolean {
  if (query.trim().length < MIN_LETTERS) {
    return false;
  }
  index ??= createIndex(['town-hall'], categoryTexts, entryLexicon());
  return index.search(query).length > 0;
}
