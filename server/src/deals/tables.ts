import type {Instant} from '@village/contract/api';
import type {Deal, DealInput} from '@village/contract/deals/deal';

export interface DealRow
  extends DealInput, Pick<Deal, 'id' | 'village' | 'status'> {
  authorId: string | null;
  createdAt: Instant;
}

declare module '../db/tables' {
  interface Tables {
    deals: DealRow;
  }
}
