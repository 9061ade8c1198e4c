import type {Entry} from '@village/contract/directory/entry';

import type {Values} from '../rows/candidate';

/** What imports remember of one entry. It outlives the entry. */
export interface Memory {
  /** Every identifier, name and place under which a file has listed it. */
  keys: string[];
  /** What an import last wrote: a field that differs now was edited in the app. */
  written: Values;
  /** What each row, by its main key, last gave: the same value is no news. */
  given: Record<string, Values>;
}

export const NO_MEMORY: Memory = {keys: [], written: {}, given: {}};

/** An entry that the village has, or once had. */
export interface Known {
  id: string;
  /** Null once purged. */
  entry: Entry | null;
  deleted: boolean;
  memory: Memory | null;
}
