import type {ColumnField, Mapping} from '@village/contract/imports/imports';
import type {Localised} from '@village/contract/language';

import type {Column} from '../table';

export type FieldColumns = Map<ColumnField, number[]>;

/** Each field's columns, in reading order: the operator's own choices first. */
export function columnsByField(
  columns: Column[],
  mapping: Mapping,
): FieldColumns {
  const byField: FieldColumns = new Map();
  const ranked = columns
    .map((column, index) => {
      const field = mapping[index];
      return {index, field, rank: field === column.field ? column.rank : -1};
    })
    .sort((a, b) => a.rank - b.rank);
  for (const {index, field} of ranked) {
    if (field) {
      byField.set(field, [...(byField.get(field) ?? []), index]);
    }
  }
  return byField;
}

export const oneLine = (text: string) => text.replace(/\s+/g, ' ');

/** A row's cells by field, and the warnings that reading them raises. */
export class RowCells {
  readonly warnings: Localised[] = [];

  constructor(
    private readonly columns: FieldColumns,
    private readonly cells: string[],
  ) {}

  has(field: ColumnField): boolean {
    return this.columns.has(field);
  }

  /** The filled ones only. */
  all(field: ColumnField): string[] {
    return (this.columns.get(field) ?? []).flatMap(
      index => this.cells[index] || [],
    );
  }

  first(field: ColumnField): string {
    return this.all(field)[0] ?? '';
  }

  warn(warning: Localised): undefined {
    this.warnings.push(warning);
    return undefined;
  }
}
