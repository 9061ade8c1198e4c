import type {Instant} from '@village/contract/api';
import type {HiddenItem, Report} from '@village/contract/moderation/report';

import type {Flag} from '../db/tables';

export interface ReportRow extends Omit<Report, 'resolved'> {
  resolved: Flag;
  /** The operator kept the item, so this reporter no longer counts towards hiding it. */
  overruled: Flag;
}

declare module '../db/tables' {
  interface Tables {
    reports: ReportRow;
    hiddenItems: Omit<HiddenItem, 'item'>;
    blocks: {blockerId: string; userId: string; createdAt: Instant};
    bars: {village: string; userId: string; createdAt: Instant};
  }
}
