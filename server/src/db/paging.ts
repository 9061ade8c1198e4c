import type {Page} from '@village/contract/api';
import {sql, type SelectQueryBuilder} from 'kysely';

import {invalid} from '../http/refusals';

export const PAGE_SIZE = 50;

interface Paging<Row> {
  /** A selected text column to sort on, such as `createdAt` or `events.startAt`. `id` breaks ties. */
  by: (keyof Row & string) | `${string}.${keyof Row & string}`;
  direction: 'asc' | 'desc';
  cursor: string | undefined;
  size?: number;
}

function readCursor(cursor: string): string[] {
  const position = Buffer.from(cursor, 'base64url').toString().split('\n');
  if (position.length !== 2 || position.join().includes('\0')) {
    throw invalid('cursor', {
      fr: 'Ce curseur n’est pas valide.',
      en: 'This cursor is not valid.',
    });
  }
  return position;
}

/** One page of a query, by position rather than offset, so a new row never repeats an old one. */
export async function pageOf<
  Schema,
  Table extends keyof Schema,
  Row extends {id: string},
>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  {by, direction, cursor, size = PAGE_SIZE}: Paging<Row>,
): Promise<Page<Row>> {
  const table = by.slice(0, by.indexOf('.') + 1);
  const [column, id] = [sql.ref(by), sql.ref(`${table}id`)];
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  const rest = cursor
    ? query.where(
        sql<boolean>`(${column}, ${id}) ${beyond} (${sql.join(readCursor(cursor))})`,
      )
    : query;
  const rows = (await rest
    .orderBy(column, direction)
    .orderBy(id, direction)
    .limit(size + 1)
    .execute()) as Row[];
  const last = rows.length > size ? rows[size - 1] : undefined;
  const position =
    last && `${last[by.slice(table.length) as keyof Row]}\n${last.id}`;
  return {
    items: rows.slice(0, size),
    nextCursor: position ? Buffer.from(position).toString('base64url') : null,
  };
}

export function mapPage<Row, Item>(
  page: Page<Row>,
  toItem: (row: Row) => Item,
): Page<Item> {
  return {
    items: page.items.map(row => toItem(row)),
    nextCursor: page.nextCursor,
  };
}

export function wholePage<Item>(items: Item[]): Page<Item> {
  return {items, nextCursor: null};
}
