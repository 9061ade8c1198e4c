import Fuse from 'fuse.js';
import {soundOf} from '../text/sound';
import {termOf} from './terms';

// One letter changes a shorter word into too many others.
const MIN_SWAP_LENGTH = 4;
const MIN_EDIT_LENGTH = 5;
const MIN_UNFINISHED_LENGTH = 6;
/** Fuse cuts a longer pattern into pieces and matches any of them. */
const MAX_LENGTH = 32;

/** Fuse counts two swapped letters as two errors, so they are tried apart. */
function swapsOf(word: string): string[] {
  return Array.from(
    {length: word.length - 1},
    (_, at) =>
      word.slice(0, at) +
      word.charAt(at + 1) +
      word.charAt(at) +
      word.slice(at + 2),
  );
}

/** The words that start with the typed one, give or take a letter. */
function withinOneEdit(typed: string, words: readonly string[]): string[] {
  // One edit leaves either the start or the end of a word as it was.
  const start = typed.slice(0, 2);
  const end = typed.slice(-2);
  const candidates = words.filter(
    word =>
      word.length >= typed.length - 1 &&
      (word.startsWith(start) ||
        (word.length <= typed.length + 2 && termOf(word).endsWith(end))),
  );
  // With `distance` at the length, a match one letter late costs one error.
  return new Fuse(candidates, {
    threshold: 1.5 / typed.length,
    distance: typed.length,
    isCaseSensitive: true,
    shouldSort: false,
  })
    .search(typed)
    .map(result => result.item);
}

const heard = (word: string) =>
  soundOf(termOf(word).replace(/[ae]i/g, 'e').replace(/th/g, 't'));

/** Spelling by ear takes several edits: "veterinere", "ostheopate". */
function soundingLike(typed: string, words: readonly string[]): string[] {
  const start = typed.slice(0, 2);
  const sound = heard(typed);
  return words.filter(
    word =>
      word.startsWith(start) &&
      Math.abs(word.length - typed.length) <= 3 &&
      heard(word) === sound,
  );
}

/** Among distinct folded words, those that a mistyped one may stand for. */
export function correctionsOf(
  word: string,
  words: readonly string[],
): string[] {
  if (
    word.length < MIN_SWAP_LENGTH ||
    word.length > MAX_LENGTH ||
    /\d/.test(word)
  ) {
    return [];
  }
  const term = termOf(word);
  const swaps = new Set(swapsOf(word).map(termOf));
  const spellings = new Set([term, term.replace(/f/g, 'ph')]);
  const close = [
    ...words.filter(
      other =>
        Math.abs(other.length - word.length) <= 1 && swaps.has(termOf(other)),
    ),
    ...(word.length < MIN_EDIT_LENGTH
      ? []
      : [...spellings].flatMap(spelling => withinOneEdit(spelling, words))),
  ];
  const whole = close.filter(other => termOf(other).length <= word.length + 1);
  const found = whole.length > 0 ? whole : soundingLike(word, words);
  return found.length > 0 || word.length < MIN_UNFINISHED_LENGTH
    ? found
    : close;
}
