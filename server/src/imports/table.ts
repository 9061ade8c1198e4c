import type {EntryKind} from '@village/contract/directory/entry';
import type {ColumnField} from '@village/contract/imports/imports';

/** A national register has headers and habits of its own. */
export type Layout = 'list' | 'rna' | 'sirene';

export interface Column {
  header: string;
  field: ColumnField | null;
  /** Among the columns of one field, the lowest rank is read first. */
  rank: number;
}

export interface Sheet {
  name: string;
  /** What its name, title or headers say that it lists. */
  kind: EntryKind | null;
}

export interface TableRow {
  sheet: number;
  line: number;
  cells: string[];
  /** It has more cells than the header, so some may have slipped. */
  overflows: boolean;
}

/** The rows of a file that concern one commune, whatever its format was. */
export interface Table {
  layout: Layout;
  columns: Column[];
  sheets: Sheet[];
  rows: TableRow[];
  elsewhere: number;
  /** Worksheets that have content but no header. */
  unreadSheets: string[];
}

export interface Commune {
  name: string;
  insee: string;
}

/** Where a person finds a row. Its sheet is named only when there are several. */
export function locate(
  {rows, sheets}: Table,
  index: number,
): {row: number; sheet: string | null} {
  const {line = 0, sheet = 0} = rows[index] ?? {};
  return {
    row: line,
    sheet: sheets.length > 1 ? (sheets[sheet]?.name ?? null) : null,
  };
}
