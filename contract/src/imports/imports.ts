import type {Instant} from '../api';
import type {CategoryId} from '../directory/categories';
import type {EntryKind} from '../directory/entry';

export const MAX_IMPORT_MB = 50;
export const MAX_IMPORT_ROWS = 20_000;
export const MAX_IMPORT_COLUMNS = 200;

export const WEEKDAY_FIELDS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
] as const;

/** What a column can hold. Several columns may hold the same. */
export const COLUMN_FIELDS = [
  'name',
  'category',
  'trade',
  'description',
  'address',
  'streetNumber',
  'streetType',
  'postcode',
  'town',
  'phone',
  'email',
  'website',
  'socialLinks',
  'hours',
  'closedDays',
  ...WEEKDAY_FIELDS,
  'lat',
  'lng',
  'position',
  'firstName',
  'lastName',
  'kind',
  'howToJoin',
  'yearlyFee',
  'active',
  'status',
  'rna',
  'osmId',
  'id',
  'credit',
] as const;

export type ColumnField = (typeof COLUMN_FIELDS)[number];

/** The field of each column, in the file's order; null leaves a column out. */
export type Mapping = (ColumnField | null)[];

/** An entry cannot do without a name. */
export const givesName = (mapping: Mapping) =>
  mapping.includes('name') || mapping.includes('lastName');

export interface ImportChoices {
  /** Recognised from the headers when absent. */
  mapping?: Mapping;
  /** For rows that do not say. Worked out from the file when absent. */
  kind?: EntryKind;
  /** Associations' addresses, positions, mobiles and e-mails may be published. */
  withContacts?: boolean;
}

export interface ImportOrder extends ImportChoices {
  /** The `index` of each row to leave out. */
  unticked?: number[];
}

/** A file that was read and waits for the operator's choices. */
export interface ImportDraft {
  id: string;
  village: string;
  fileName: string;
  columns: {header: string; field: ColumnField | null; samples: string[]}[];
  /** Rows left out for being in another commune. */
  elsewhere: number;
}

export type RowAction = 'create' | 'update' | 'unchanged' | 'skip';

/** The fields of an entry that a row can change, as the preview names them. */
export type ChangedField = ColumnField | 'dissolved';

export interface PreviewRow {
  index: number;
  /** As a spreadsheet numbers it; in GeoJSON, the feature's rank. */
  row: number;
  /** Named only when the file has several worksheets. */
  sheet: string | null;
  action: RowAction;
  name: string;
  kind: EntryKind;
  category: CategoryId | null;
  /** The address and phone that would be published. */
  address: string;
  phone: string | null;
  changes: ChangedField[];
  /** Why it is skipped. */
  reason: string | null;
  warnings: string[];
}

export interface ImportPreview {
  rows: PreviewRow[];
  /** About the file as a whole. */
  remarks: string[];
  /** How many more entries the village can hold. */
  room: number;
}

export interface RowNote {
  row: number;
  reason: string;
}

export interface ImportResult {
  created: number;
  updated: number;
  unchanged: number;
  skipped: RowNote[];
  warnings: RowNote[];
}

export interface LastImport {
  id: string;
  village: string;
  fileName: string;
  createdAt: Instant;
  created: number;
  updated: number;
}

export interface UndoResult {
  removed: number;
  restored: number;
  /** Entries left wholly or partly as they are, since someone worked on them. */
  kept: number;
}

declare module '../api' {
  interface Routes {
    'POST /villages/:slug/imports': {reply: ImportDraft};
    'GET /villages/:slug/imports/:id': {reply: ImportDraft};
    'POST /villages/:slug/imports/:id/preview': {
      body: ImportChoices;
      reply: ImportPreview;
    };
    'POST /villages/:slug/imports/:id/apply': {
      body: ImportOrder;
      reply: ImportResult;
    };
    'POST /villages/:slug/imports/:id/undo': {reply: UndoResult};
    'GET /villages/:slug/last-import': {reply: {last: LastImport | null}};
    'GET /villages/:slug/export': {reply: {fileName: string; csv: string}};
  }
}
