import type {Instant, Page, PageQuery} from '../api';

export const INVITATION_DAYS = 14;

export type RequestStatus = 'pending' | 'approved' | 'rejected';

export interface PublisherRequestInput {
  entryId: string;
  message: string;
}

export interface PublisherRequest extends PublisherRequestInput {
  id: string;
  village: string;
  userId: string;
  userName: string;
  entryName: string;
  status: RequestStatus;
  createdAt: Instant;
  decidedAt: Instant | null;
}

export interface RequestQuery extends PageQuery {
  status?: RequestStatus;
}

/** An entry's publishers or, with no entry, the village's operators. */
export interface TeamQuery {
  entryId?: string;
}

export interface Member {
  id: string;
  displayName: string;
  since: Instant;
}

export interface PendingInvitation {
  id: string;
  expiresAt: Instant;
}

export interface Team {
  members: Member[];
  invitations: PendingInvitation[];
  /** How many devices follow the entry; never whose. */
  followers: number | null;
}

/** What an invitation's link offers. A null entry offers to run the village. */
export interface Offer {
  entryId: string | null;
  name: string;
}

declare module '../api' {
  interface Routes {
    'GET /villages/:slug/publisher-requests': {
      query: RequestQuery;
      reply: Page<PublisherRequest>;
    };
    'POST /villages/:slug/publisher-requests': {
      body: PublisherRequestInput;
      reply: PublisherRequest;
    };
    'GET /villages/:slug/publisher-requests/:id': {reply: PublisherRequest};
    'PATCH /villages/:slug/publisher-requests/:id': {
      body: {status: Exclude<RequestStatus, 'pending'>};
      reply: PublisherRequest;
    };
    'DELETE /villages/:slug/publisher-requests/:id': {reply: void};
    'GET /villages/:slug/team': {query: TeamQuery; reply: Team};
    'DELETE /villages/:slug/team/:userId': {query: TeamQuery; reply: void};
    'POST /villages/:slug/invitations': {
      body: TeamQuery;
      reply: PendingInvitation & {token: string};
    };
    'DELETE /villages/:slug/invitations/:id': {reply: void};
    'GET /villages/:slug/offer': {query: {token: string}; reply: Offer};
    'POST /villages/:slug/offer/acceptance': {
      body: {token: string};
      reply: Offer;
    };
  }
}
