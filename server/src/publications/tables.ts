import type {Instant} from '@village/contract/api';
import type {PublicationType} from '@village/contract/publications/publication';

import type {Flag} from '../db/tables';

/** Null in an announcement. */
export interface EventColumns {
  startAt: Instant | null;
  endAt: Instant | null;
  overAt: Instant | null;
  place: string | null;
  category: string | null;
  imageUrl: string | null;
}

export interface PublicationRow extends EventColumns {
  id: string;
  village: string;
  type: PublicationType;
  entryId: string | null;
  authorId: string | null;
  requestId: string | null;
  title: string;
  /** An event's description, or an announcement's body. */
  text: string;
  hidden: Flag;
  pushSent: Flag;
  createdAt: Instant;
  updatedAt: Instant;
}

declare module '../db/tables' {
  interface Tables {
    publications: PublicationRow;
  }
}
