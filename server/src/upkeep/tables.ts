import type {Instant} from '@village/contract/api';

import type {Flag} from '../db/tables';

/** A row lasts until the correction is accepted or declined. */
export interface CorrectionRow {
  id: string;
  village: string;
  createdAt: Instant;
  entryId: string;
  authorId: string;
  /** An `EntryCorrection`, as JSON. */
  changes: string;
  note: string;
  needsOperator: Flag;
}

declare module '../db/tables' {
  interface Tables {
    corrections: CorrectionRow;
  }
}
