import {MAX_IMPORT_COLUMNS} from '@village/contract/imports/imports';

import {recogniseHeaders} from '../columns/recognise';
import {filledCount} from './cells';

/** How many filled rows of titles and notes may come before the header. */
export const HEADER_SEARCH_ROWS = 30;

/** How many different fields a row would name if it were the header. */
function scoreOf(cells: string[]): number {
  const {columns} = recogniseHeaders(cells.slice(0, MAX_IMPORT_COLUMNS));
  return new Set(columns.flatMap(found => found?.field ?? [])).size;
}

/**
 * The row that names the most fields, or null when none reads as a header. A
 * single known word is a header only when nothing as wide comes before it.
 */
export function findHeader(
  rows: string[][],
): {index: number; score: number} | null {
  const widest = Math.max(...rows.map(filledCount));
  const firstWide = rows.findIndex(cells => filledCount(cells) * 2 > widest);
  let best: {index: number; score: number} | null = null;
  for (const [index, cells] of rows.entries()) {
    const score = scoreOf(cells);
    const needed = index === firstWide ? 1 : 2;
    if (score >= needed && score > (best?.score ?? 0)) {
      best = {index, score};
    }
  }
  return best;
}
