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

const isKnown = (header: string) => scoreOf([header]) > 0;

/**
 * The one header that two rows make, as with "Lundi" over "Matin" and
 * "Après-midi". Null when the lower row is not wholly made of such subtitles.
 */
function stacked(upper: string[] = [], lower: string[] = []): string[] | null {
  const headers: string[] = [];
  let group = '';
  let fillsGap = false;
  for (let at = 0; at < Math.max(upper.length, lower.length); at++) {
    const [top = '', below = ''] = [upper[at], lower[at]];
    group = top || group;
    const header =
      !below || below === top
        ? top
        : [`${group} ${below}`, below].find(isKnown);
    if (header === undefined) {
      return null;
    }
    fillsGap ||= !top && !!below;
    headers.push(header);
  }
  return fillsGap ? headers : null;
}

/** The header's cells, and the first and last of the rows that it takes. */
export function readHeader(
  rows: string[][],
): {headers: string[]; first: number; last: number} | null {
  const index = findHeader(rows)?.index;
  if (index === undefined) {
    return null;
  }
  const alone = rows[index] ?? [];
  for (const first of [index, index - 1]) {
    const headers = stacked(rows[first], rows[first + 1]);
    const isTitle = filledCount(rows[first] ?? []) < 2;
    if (headers && !isTitle && scoreOf(headers) >= scoreOf(alone)) {
      return {headers, first, last: first + 1};
    }
  }
  return {headers: alone, first: index, last: index};
}
