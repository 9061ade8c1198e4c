import {categoryFromLabel} from '@village/contract/directory/categoryFromLabel';
import type {EntryKind} from '@village/contract/directory/entry';
import {wordsOf} from '@village/contract/text/fold';

import type {RowCells} from './RowCells';

const ASSOCIATION = /^(?:associations?|associati(?:f|ve)s?|assos?|clubs?|rna)$/;
const MERCHANT =
  /^(?:commerc(?:e|ant)s?|artisans?|entreprises?|professionnels?|merchants?|shops?|business(?:es)?)$/;

/** The kind that a title, a file's name or a cell speaks of, if only one. */
export function kindNamedIn(text: string): EntryKind | null {
  const words = wordsOf(text);
  const association = words.some(word => ASSOCIATION.test(word));
  const merchant = words.some(word => MERCHANT.test(word));
  if (association === merchant) {
    return null;
  }
  return association ? 'association' : 'merchant';
}

/** A cell may also hold INSEE's legal category, where 92 is an association. */
export function kindInCell(cell: string): EntryKind | null {
  return /^92\d\d$/.test(cell) ? 'association' : kindNamedIn(cell);
}

const CLUB_NAME =
  /^(?:l |la |le |les )?(?:association|asso|amicale|comite|foyer rural)\b/;

/** Its name or its category calls it an association. */
export function saysAssociation(row: RowCells): boolean {
  return [row.first('name'), ...row.all('category')].some(text =>
    CLUB_NAME.test(wordsOf(text).join(' ')),
  );
}

const CLEAR_MAJORITY = 0.6;

/** A list that does not say what it holds may still be mostly football and choirs. */
export function isListOfClubs(rows: RowCells[]): boolean {
  const clubs = rows.filter(row => {
    const label = row.first('category') || row.first('name');
    return (
      saysAssociation(row) ||
      (!categoryFromLabel(label, 'merchant') &&
        !/^(?:divers|autres?|other)$/i.test(label) &&
        categoryFromLabel(label, 'association'))
    );
  });
  return clubs.length > rows.length * CLEAR_MAJORITY;
}
