import Papa from 'papaparse';

import {cleanCell, filledCount} from './cells';
import {FAULTS, FileFault} from './faults';
import {findHeader, HEADER_SEARCH_ROWS} from './header';
import {SheetReader} from './SheetReader';
import type {TableBuilder} from './TableBuilder';

const DELIMITERS = [';', ',', '\t', '|'];
const SAMPLE_CHARACTERS = 100_000;

/**
 * The separator under which a header shows best, else the one that splits the
 * most. Counting alone is misled by titles and by commas in addresses.
 */
function delimiterOf(sample: string, newline: '\n' | '\r'): string {
  const tried = DELIMITERS.map(delimiter => {
    const rows = Papa.parse<string[]>(sample, {
      delimiter,
      newline,
      skipEmptyLines: 'greedy',
    })
      .data.slice(0, HEADER_SEARCH_ROWS)
      .map(cells => cells.map(cleanCell));
    const header = findHeader(rows);
    const counted = header ? rows.slice(header.index, header.index + 1) : rows;
    return {
      delimiter,
      score: header?.score ?? 0,
      width: counted.reduce((sum, cells) => sum + filledCount(cells), 0),
    };
  });
  tried.sort((a, b) => b.score - a.score || b.width - a.width);
  return tried[0]?.delimiter ?? ';';
}

export function readCsv(text: string, table: TableBuilder): void {
  const sample = text.slice(0, SAMPLE_CHARACTERS);
  // Splitting on \n alone also reads files that mix \n and \r\n.
  const newline = /\r(?!\r?\n|$)/.test(sample.split('\n', 1)[0] ?? '')
    ? '\r'
    : '\n';
  const sheet = new SheetReader(table, '');
  let line = 0;
  Papa.parse<string[]>(text, {
    delimiter: delimiterOf(sample, newline),
    newline,
    // The fast mode splits the whole text into lines at once.
    fastMode: false,
    step: ({data, errors}) => {
      line += 1;
      if (errors.some(({type}) => type === 'Quotes')) {
        throw new FileFault(FAULTS.openQuote(line));
      }
      sheet.add(line, data);
    },
  });
  sheet.flush();
}
