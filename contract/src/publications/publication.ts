import type {Instant, PageQuery} from '../api';

export type PublicationType = 'event' | 'announcement';

/** What events and announcements have in common. A null entry is the town hall. */
export interface PublicationInput {
  entryId?: string | null;
  title: string;
  /** Asks for a push. `pushSent` tells whether the publisher had one left. */
  push?: boolean;
  /** The same on every retry, so that none is published twice. */
  requestId?: string;
}

export interface Publication {
  id: string;
  village: string;
  entryId: string | null;
  entryName: string | null;
  authorId: string | null;
  title: string;
  status: 'published' | 'hidden';
  pushSent: boolean;
  createdAt: Instant;
}

export interface PublicationQuery extends PageQuery {
  entryId?: string;
}
