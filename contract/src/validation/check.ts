import type {Schema} from 'joi';

import type {Localised} from '../language';
import {messageFor} from './messages';

export type FieldFaults = Record<string, Localised>;

export type Checked<Value> =
  {value: Value; faults?: undefined} | {faults: FieldFaults};

const MOST_FAULTS = 50;

/**
 * Validates input the same way in a form and on the server. Unknown fields are
 * dropped, so a record that was read can be sent back as it is.
 */
export function check<Value>(
  schema: Schema<Value>,
  input: unknown,
): Checked<Value> {
  const {value, error} = schema.validate(input, {
    abortEarly: false,
    stripUnknown: {objects: true},
    errors: {render: false},
  });
  if (!error) {
    return {value};
  }
  const faults: FieldFaults = {};
  for (const detail of error.details.slice(0, MOST_FAULTS)) {
    const path = [...detail.path, detail.context?.field ?? []].flat().join('.');
    faults[path] ??= messageFor(detail);
  }
  return {faults};
}
