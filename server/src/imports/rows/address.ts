import {fold, wordsOf} from '@village/contract/text/fold';

import {oneLine, type RowCells} from './RowCells';

const STREET_TYPES = new Map(
  Object.entries({
    all: 'allée',
    av: 'avenue',
    bd: 'boulevard',
    che: 'chemin',
    chem: 'chemin',
    crs: 'cours',
    dom: 'domaine',
    esp: 'esplanade',
    fg: 'faubourg',
    gr: 'grande rue',
    ham: 'hameau',
    imp: 'impasse',
    ld: 'lieu-dit',
    lot: 'lotissement',
    mte: 'montée',
    pas: 'passage',
    pl: 'place',
    qua: 'quartier',
    res: 'résidence',
    rle: 'ruelle',
    rpt: 'rond-point',
    rte: 'route',
    sq: 'square',
    vlge: 'village',
  }),
);

const spaced = (text: string) => ` ${wordsOf(text).join(' ')} `;

export const mentions = (text: string, part: string) =>
  spaced(text).includes(spaced(part));

/** One line from however many columns hold its parts, each said once. */
export function readAddress(
  row: RowCells,
  tidy: (text: string) => string,
): string {
  const [street = '', ...complements] = row
    .all('address')
    .map(cell => tidy(oneLine(cell.replace(/,?\s*\n/g, ', '))));
  const type = row.first('streetType');
  const lead = [
    row.all('streetNumber').join(' ').toLowerCase(),
    STREET_TYPES.get(fold(type)) ?? type.toLowerCase(),
  ].filter(part => street && part && !spaced(street).startsWith(spaced(part)));

  const streetName = type
    ? street.replace(/^(?:Des?|Du) |^D'/, word => word.toLowerCase())
    : street;
  let address = [...lead, streetName].join(' ');
  const add = (separator: string, part: string) => {
    if (part && !mentions(address, part)) {
      address = address ? `${address}${separator}${part}` : part;
    }
  };
  complements.forEach(part => add(', ', part));
  const postcode = row
    .first('postcode')
    .replace(/^(\d\d?)[\s.,]?(\d{3})(?:[.,]0+)?$/, '$1$2')
    .replace(/^\d{4}$/, '0$&');
  // A town alone is no address, and would hide a fuller one from another file.
  if (address && !(postcode && mentions(address, postcode))) {
    add(', ', `${postcode} ${tidy(oneLine(row.first('town')))}`.trim());
  }
  return address;
}
