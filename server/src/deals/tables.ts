import type {Instant} from '@village/contract/api';
import type {Deal, DealFields} from '@village/contract/deals/deal';

import type {Flag} from '../db/tables';

export interface DealRow
  extends DealFields, Pick<Deal, 'id' | 'village' | 'status'> {
  authorId: string | null;
  pushSent: Flag;
  createdAt: Instant;
}

declare module '../db/tables' {
  interface Tables {
    deals: DealRow;
  }
}
