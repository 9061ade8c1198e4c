import {normaliseChip} from '@village/contract/lostfound/chip';

const GAP = String.raw`[\s.\-]{0,3}`;
const digits = (count: string) => String.raw`\d(?:${GAP}\d){${count}}(?!\d)`;
const after = (cue: string) => String.raw`(?<=(?:${cue})[^\d]{0,40})`;

const PHONE = String.raw`(?:0|(?:\+|00)33 ?)[1-9](?:[ .-]?\d\d){4}(?!\d)`;
const CHIP = digits('14');
// A number that lacks a digit or has one too many gives as much away.
const MISTYPED_CHIP = `${after('puc[eé]|chip|i-?cad')}${digits('12,15')}`;
const TATTOO_CUE = after('tatou|tattoo|identifi|i-?cad');
const SHORT_WORD = '(?:est|les|des|par|and|ans|rue|the|sur) ';
const LETTERS = `(?!${SHORT_WORD})[a-z]{3}`;
const TATTOO = String.raw`\b${TATTOO_CUE}(?:(?:\d ?)?${LETTERS}[ -]?\d{3}|\d{3}[ -]?${LETTERS}|(?=[a-z]*\d)(?=\d*[a-z])[a-z\d]{6,7})(?![\p{L}\d])`;

// Phones are consumed first, so that their digits never start a chip.
const NUMBERS = new RegExp(
  String.raw`(?<!\d)(?:${PHONE}|(${CHIP}|(?=\d)${MISTYPED_CHIP}|${TATTOO}))`,
  'giu',
);
const MASK = '•••';
const SHORTEST_ID = 5;

/** Every chip or tattoo number typed in a text, normalised. */
export function findChips(text: string): string[] {
  return [...text.matchAll(NUMBERS)].flatMap(([, id]) =>
    id ? [normaliseChip(id)] : [],
  );
}

/** Masks the chips and tattoos in a text, and `known` however it is spaced. */
export function hideChips(text: string, known?: string | null): string {
  const id = normaliseChip(known ?? '');
  const rest =
    id.length < SHORTEST_ID
      ? text
      : text.replace(new RegExp([...id].join('\\W{0,3}'), 'gi'), MASK);
  return rest.replace(NUMBERS, (whole, found) => (found ? MASK : whole));
}

const isChip = (id: string) => /^\d{13,}$/.test(id);

/** A chip says nothing about a tattoo: an animal may have both. */
export function compareChips(
  ours: readonly string[],
  theirs: readonly string[],
): 'equal' | 'different' | 'unknown' {
  if (ours.some(id => theirs.includes(id))) {
    return 'equal';
  }
  return ours.some(id => theirs.some(other => isChip(id) === isChip(other)))
    ? 'different'
    : 'unknown';
}
