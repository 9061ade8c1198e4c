import {phonesIn} from '../rows/phones';
import {headerKey} from './headerKey';
import type {HeaderField} from './headerPatterns';
import type {Recognised} from './recognise';

const VAGUE_HEADER = /^(?:coordonnees|contacts?)$/;
/** After any column whose header says what it holds. */
const LAST = 9;

const SIGNS: [HeaderField, (cell: string) => boolean][] = [
  ['position', cell => /\d[.,]\d{3}/.test(cell)],
  ['phone', cell => phonesIn(cell).length > 0],
  ['email', cell => cell.includes('@')],
  [
    'address',
    cell =>
      /\b(?:rue|route|place|chemin|avenue|impasse|allée|boulevard|\d{5})\b/i.test(
        cell,
      ),
  ],
];

/** "Coordonnées" and "Contact" head all sorts of columns: their cells tell which. */
export function recogniseByContent(
  header: string,
  cells: string[],
): Recognised | undefined {
  const filled = VAGUE_HEADER.test(headerKey(header))
    ? cells.filter(Boolean)
    : [];
  const sign = SIGNS.find(
    ([, shows]) =>
      filled.length > 0 && filled.filter(shows).length * 2 >= filled.length,
  );
  return sign && {field: sign[0], rank: LAST};
}
