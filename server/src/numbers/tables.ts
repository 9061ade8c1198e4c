import type {Instant} from '@village/contract/api';
import type {ImportantNumber} from '@village/contract/numbers/number';

export interface NumberRow extends ImportantNumber {
  createdAt: Instant;
}

declare module '../db/tables' {
  interface Tables {
    numbers: NumberRow;
  }
}
