import {categoryFromLabel} from '@village/contract/directory/categoryFromLabel';

import {filledCount} from '../reading/cells';
import type {TableRow} from '../table';
import {isShouted} from './readableTitle';

/** In a narrower list, a name alone is nothing unusual. */
const WIDE_LIST = 3;

export const standsAlone = ({cells}: TableRow) =>
  cells.length >= WIDE_LIST && filledCount(cells) === 1;

/** "SANTÉ" above rows in small letters, "Artisans", "Bâtiment :". */
function headingIn(row: TableRow, next?: TableRow): string | undefined {
  if (!standsAlone(row) || !next || standsAlone(next)) {
    return undefined;
  }
  const column = row.cells.findIndex(Boolean);
  const text = row.cells[column] ?? '';
  const isHeading =
    text.endsWith(':') ||
    (isShouted(text) && /[a-z]/.test(next.cells[column] ?? '')) ||
    (/^\p{L}+s$/iu.test(text) && categoryFromLabel(text, 'merchant') !== null);
  return isHeading ? text : undefined;
}

/** For each row, the heading of its part of the list, and whether it is that heading. */
export function readHeadings(rows: TableRow[]) {
  let heading = '';
  return rows.map((row, index) => {
    const own = headingIn(row, rows[index + 1]);
    heading = own ?? (rows[index - 1]?.sheet === row.sheet ? heading : '');
    return {heading, isHeading: own !== undefined};
  });
}
