import type {PreviewRow} from '@village/contract/imports/imports';

export const ROW_FILTERS = [
  'all',
  'warned',
  'create',
  'update',
  'unchanged',
  'skip',
] as const;

export type RowFilter = (typeof ROW_FILTERS)[number];

export function passes(row: PreviewRow, filter: RowFilter): boolean {
  return filter === 'warned'
    ? row.warnings.length > 0
    : filter === 'all' || row.action === filter;
}

export const isTickable = ({action}: PreviewRow) =>
  action === 'create' || action === 'update';
