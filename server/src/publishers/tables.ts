import type {Instant} from '@village/contract/api';
import type {PublisherRequest} from '@village/contract/publishers/publisher';

export interface InvitationRow {
  id: string;
  village: string;
  /** Null for an invitation to be an operator. */
  entryId: string | null;
  inviterId: string | null;
  tokenDigest: string;
  expiresAt: Instant;
  createdAt: Instant;
}

declare module '../db/tables' {
  interface Tables {
    publisherRequests: Omit<PublisherRequest, 'userName' | 'entryName'>;
    invitations: InvitationRow;
  }
}
