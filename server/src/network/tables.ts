import type {Instant} from '@village/contract/api';
import type {OutsideVillage} from '@village/contract/network/network';
import type {Target} from '@village/contract/notifications/target';

export interface OutsideVillageRow extends Omit<OutsideVillage, 'distanceKm'> {
  createdAt: Instant;
}

export interface ExclusionRow {
  /** The village that keeps the item out. */
  village: string;
  itemId: string;
  target: Target;
  itemVillage: string;
  createdAt: Instant;
}

declare module '../db/tables' {
  interface Tables {
    outsideVillages: OutsideVillageRow;
    exclusions: ExclusionRow;
  }
}
