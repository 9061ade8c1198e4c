import type {Instant, Page, PageQuery} from '../api';

export interface SightingInput {
  seenAt: Instant;
  place: string;
  note?: string;
  photoUrl?: string | null;
  /** A request repeated with the same id adds nothing. */
  requestId?: string;
}

/** For the report's owner only. The public gets their number. */
export interface Sighting {
  id: string;
  village: string;
  reportId: string;
  authorId: string;
  authorName: string;
  seenAt: Instant;
  place: string;
  note: string;
  photoUrl: string | null;
  createdAt: Instant;
}

declare module '../api' {
  interface Routes {
    'GET /villages/:slug/lostfound/:id/sightings': {
      query: PageQuery;
      reply: Page<Sighting>;
    };
    'POST /villages/:slug/lostfound/:id/sightings': {
      body: SightingInput;
      reply: Sighting;
    };
    'DELETE /villages/:slug/lostfound/:id/sightings/:sightingId': {reply: void};
  }
}
