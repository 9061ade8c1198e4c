import type {Instant} from '@village/contract/api';
import type {
  VillageProfile,
  VillageSummary,
} from '@village/contract/villages/village';

export interface VillageRow extends VillageSummary, VillageProfile {
  /** Rises with every write to the village's data. */
  revision: number;
  foldedName: string;
  timezone: string;
  createdAt: Instant;
}

declare module '../db/tables' {
  interface Tables {
    villages: VillageRow;
    /** One village's consent. Two are neighbours while each has a row for the other. */
    villageLinks: {
      village: string;
      other: string; /** When the other village turned it down, or ended the link. */
      declinedAt: Instant | null;
      createdAt: Instant;
    };
  }
}
