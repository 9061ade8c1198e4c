import {entryFields} from '@village/contract/directory/schemas';

import {WARNINGS} from '../notes';
import type {RowCells} from './RowCells';

type TextField =
  | 'name'
  | 'trade'
  | 'description'
  | 'address'
  | 'hours'
  | 'howToJoin'
  | 'yearlyFee';

const QUIET = {errors: {render: false}};

/** The value as the entry form would store it, or nothing if it would refuse. */
export function accepted(
  field: 'email' | 'website' | 'rna',
  text: string,
): string | undefined {
  const {value, error} = entryFields[field].validate(text, QUIET);
  return error ? undefined : (value ?? undefined);
}

/** A text within its field's limit, shortened with a warning if need be. */
export function fitted(
  row: RowCells,
  field: TextField,
  text: string,
): string | undefined {
  if (!text) {
    return undefined;
  }
  const {value, error} = entryFields[field].validate(text, QUIET);
  if (!error) {
    return value;
  }
  row.warn(WARNINGS.shortened(text));
  const limit: number = error.details[0]?.context?.limit;
  return `${[...text].slice(0, limit - 1).join('')}…`;
}
