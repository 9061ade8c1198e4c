import {MAX_IMPORT_COLUMNS} from '@village/contract/imports/imports';
import {fold} from '@village/contract/text/fold';

import {recogniseByContent} from '../columns/byContent';
import {recogniseHeaders} from '../columns/recognise';
import {kindNamedIn} from '../rows/kind';
import {cleanCell, filledCount} from './cells';
import {isInCommune} from './commune';
import {FAULTS, FileFault} from './faults';
import {HEADER_SEARCH_ROWS, readHeader} from './header';
import type {TableBuilder} from './TableBuilder';

interface Line {
  line: number;
  raw: string[];
}

function columnLetter(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26
    ? letter
    : columnLetter(Math.floor(index / 26) - 1) + letter;
}

const widthOf = (cells: string[]) =>
  cells.findLastIndex(cell => cell.trim()) + 1;

/** Takes the rows of one sheet in order, and keeps the commune's as they pass. */
export class SheetReader {
  private waiting: Line[] = [];
  private accept: ((row: Line) => void) | null = null;

  constructor(
    private readonly table: TableBuilder,
    private readonly name: string,
  ) {}

  add(line: number, raw: string[]): void {
    if (widthOf(raw) === 0) {
      return;
    }
    if (this.accept) {
      this.accept({line, raw});
    } else if (this.waiting.push({line, raw}) === HEADER_SEARCH_ROWS) {
      this.flush();
    }
  }

  /** Settles on a header, unless that is done, and reads the rows held so far. */
  flush(): void {
    const rows = this.waiting.splice(0);
    if (rows.length === 0) {
      return;
    }
    const cleaned = rows.map(({raw}) => raw.map(cleanCell));
    const width = Math.max(...cleaned.map(widthOf));
    const {headers, first, last} = readHeader(cleaned) ?? {
      headers: Array<string>(width).fill(''),
      first: 0,
      last: -1,
    };
    const title = cleaned.slice(0, first).flat().join(' ');
    this.start(headers, title, cleaned.slice(last + 1));
    rows.slice(last + 1).forEach(row => this.accept?.(row));
  }

  /** For a format whose headers are known. */
  start(headers: string[], title = '', sample: string[][] = []): void {
    if (widthOf(headers) > MAX_IMPORT_COLUMNS) {
      throw new FileFault(FAULTS.tooManyColumns);
    }
    const {layout, columns} = recogniseHeaders(headers);
    const indexOf = (field: string) =>
      columns.findIndex(found => found?.field === field);
    const [insee, town, name] = [
      indexOf('insee'),
      indexOf('town'),
      indexOf('name'),
    ];
    const addRow = this.table.addSheet(layout, {
      name: this.name,
      kind:
        kindNamedIn(headers[name] ?? '') ??
        kindNamedIn(this.name) ??
        kindNamedIn(title),
      columns: headers.slice(0, MAX_IMPORT_COLUMNS).map((header, index) => {
        const cells = sample.map(row => row[index] ?? '');
        const found = recogniseByContent(header, cells) ?? columns[index];
        return found?.field === 'insee'
          ? null
          : {
              header: header.replace(/\s+/g, ' ') || columnLetter(index),
              field: found?.field ?? null,
              rank: found?.rank ?? 0,
            };
      }),
    });
    const filters = insee >= 0 || layout !== 'list';
    const headerText = fold(headers.join(''));

    this.accept = ({line, raw}) => {
      const at = (index: number) => cleanCell(raw[index] ?? '');
      if (filters && !isInCommune(this.table.commune, at(insee), at(town))) {
        this.table.countElsewhere();
        return;
      }
      const cells = raw.map(cleanCell);
      // A list laid out for printing repeats its header on each page.
      if (filledCount(cells) > 0 && fold(cells.join('')) !== headerText) {
        addRow(line, cells, widthOf(cells) > headers.length);
      }
    };
  }
}
