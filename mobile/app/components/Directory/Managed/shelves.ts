import type {ManagedEntry} from '@village/contract/directory/entry';

/** The console's ways of looking at the entries, in the order of their chips. */
export const SHELVES = {
  all: entry => !entry.deletedAt,
  merchant: entry => !entry.deletedAt && entry.kind === 'merchant',
  association: entry => !entry.deletedAt && entry.kind === 'association',
  hidden: entry => !entry.deletedAt && !entry.active,
  deleted: entry => !!entry.deletedAt,
} satisfies Record<string, (entry: ManagedEntry) => boolean>;

export type Shelf = keyof typeof SHELVES;

export const SHELF_NAMES = Object.keys(SHELVES) as Shelf[];
