import type {Sighting} from '@village/contract/lostfound/sighting';

export interface SightingRow extends Omit<Sighting, 'authorName'> {
  requestId: string | null;
}

declare module '../db/tables' {
  interface Tables {
    sightings: SightingRow;
    /** `otherId` is no longer suggested to the owner of `reportId`. */
    dismissedMatches: {reportId: string; otherId: string};
  }
}
