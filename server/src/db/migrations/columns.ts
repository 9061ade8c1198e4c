import type {ColumnDefinitionBuilder, Kysely} from 'kysely';

import {isSqlite} from '../open';

/** Migrations see no table types: those describe the latest schema only. */
export type Schema = Kysely<unknown>;

type Column = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

export const required: Column = column => column.notNull();

export const primaryKey: Column = column => column.notNull().primaryKey();

/** A required reference: the row is deleted with the one it points to. */
export const belongsTo =
  (target: string): Column =>
  column =>
    column.notNull().references(target).onDelete('cascade');

/** An optional reference: the row outlives the one it points to. */
export const mayPointTo =
  (target: string): Column =>
  column =>
    column.references(target).onDelete('set null');

export const bytes = (db: Schema) => (isSqlite(db) ? 'blob' : 'bytea');

/** A table of one village's records, with `id`, `village` and `createdAt`. */
export function villageTable(db: Schema, name: string) {
  return db.schema
    .createTable(name)
    .addColumn('id', 'text', primaryKey)
    .addColumn('village', 'text', belongsTo('villages.slug'))
    .addColumn('createdAt', 'text', required);
}

export function index(db: Schema, table: string, ...columns: string[]) {
  return db.schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(columns);
}
