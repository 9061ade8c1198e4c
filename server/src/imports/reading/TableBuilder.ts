import {
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_ROWS,
} from '@village/contract/imports/imports';
import {fold} from '@village/contract/text/fold';

import {kindNamedIn} from '../rows/kind';
import type {Column, Commune, Layout, Sheet, Table} from '../table';
import {FAULTS, FileFault} from './faults';

/** Room for 5,000 entries with long descriptions. */
const MOST_CHARACTERS = 12_000_000;

type AddRow = (line: number, cells: string[], overflows: boolean) => void;

/** Gathers the sheets of a file into one table, sharing the columns named alike. */
export class TableBuilder {
  private readonly table: Table = {
    layout: 'list',
    columns: [],
    sheets: [],
    rows: [],
    elsewhere: 0,
    unreadSheets: [],
  };
  private characters = 0;

  constructor(
    readonly commune: Commune,
    private readonly fileName: string,
  ) {}

  /** A null column is not kept. */
  addSheet(
    layout: Layout,
    {name, kind, columns}: Sheet & {columns: (Column | null)[]},
  ): AddRow {
    const {table} = this;
    table.layout = layout === 'list' ? table.layout : layout;
    const sheet = table.sheets.length;
    table.sheets.push({name, kind: kind ?? kindNamedIn(this.fileName)});
    const places: number[] = [];
    columns.forEach(column =>
      places.push(column ? this.placeOf(column, places) : -1),
    );

    return (line, cells, overflows) => {
      const placed: string[] = [];
      for (const [index, place] of places.entries()) {
        const cell = cells[index];
        if (cell && place >= 0) {
          placed[place] = cell;
          this.characters += cell.length;
        }
      }
      if (
        table.rows.push({sheet, line, cells: placed, overflows}) >
        MAX_IMPORT_ROWS
      ) {
        throw new FileFault(FAULTS.tooManyRows);
      }
      if (this.characters > MOST_CHARACTERS) {
        throw new FileFault(FAULTS.unpacksTooLarge);
      }
    };
  }

  passOver(sheet: string): void {
    this.table.unreadSheets.push(sheet);
  }

  countElsewhere(): void {
    this.table.elsewhere += 1;
  }

  /** The table without its empty columns. */
  finish(): Table {
    const {table} = this;
    if (table.rows.length === 0) {
      throw new FileFault(
        table.elsewhere > 0
          ? FAULTS.otherCommunes(this.commune, table.elsewhere)
          : FAULTS.empty,
      );
    }
    const kept = [...table.columns.entries()].filter(
      ([place, {field}]) =>
        field === 'name' || table.rows.some(({cells}) => cells[place]),
    );
    if (kept.length > MAX_IMPORT_COLUMNS) {
      throw new FileFault(FAULTS.tooManyColumns);
    }
    return {
      ...table,
      columns: kept.map(([, column]) => column),
      rows: table.rows.map(row => ({
        ...row,
        cells: kept.map(([place]) => row.cells[place] ?? ''),
      })),
    };
  }

  private placeOf(column: Column, taken: number[]): number {
    const {columns} = this.table;
    const place = columns.findIndex(
      ({header, field}, index) =>
        field === column.field &&
        fold(header) === fold(column.header) &&
        !taken.includes(index),
    );
    return place >= 0 ? place : columns.push(column) - 1;
  }
}
