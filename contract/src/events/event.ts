import type {Instant, Page, ScopeQuery} from '../api';
import type {
  Publication,
  PublicationInput,
  PublicationQuery,
} from '../publications/publication';
import type {Labels} from '../text/labels';

export const EVENT_CATEGORIES = {
  festivity: {fr: 'Fête', en: 'Festivity'},
  culture: {fr: 'Culture', en: 'Culture'},
  sport: {fr: 'Sport', en: 'Sport'},
  market: {fr: 'Marché', en: 'Market'},
  children: {fr: 'Enfants', en: 'Children'},
  workshop: {fr: 'Atelier', en: 'Workshop'},
  nature: {fr: 'Nature', en: 'Nature'},
  meeting: {fr: 'Réunion', en: 'Meeting'},
  other: {fr: 'Autre', en: 'Other'},
} satisfies Labels;

export interface EventFields {
  description: string;
  startAt: Instant;
  endAt: Instant | null;
  place: string;
  /** An id of `EVENT_CATEGORIES`, or any other label as it was typed. */
  category: string;
  imageUrl: string | null;
}

export interface EventInput extends PublicationInput, EventFields {}

export interface VillageEvent extends Publication, EventFields {
  /** When it leaves the agenda for the past. */
  overAt: Instant;
}

export interface EventQuery extends PublicationQuery, ScopeQuery {
  category?: string;
  past?: boolean;
}

declare module '../api' {
  interface Routes {
    'GET /villages/:slug/events': {
      query: EventQuery;
      reply: Page<VillageEvent>;
    };
    'POST /villages/:slug/events': {body: EventInput; reply: VillageEvent};
    'GET /villages/:slug/events/:id': {reply: VillageEvent};
    'PATCH /villages/:slug/events/:id': {
      body: Partial<EventInput>;
      reply: VillageEvent;
    };
    'DELETE /villages/:slug/events/:id': {reply: void};
    'GET /villages/:slug/managed-events': {
      query: PublicationQuery;
      reply: Page<VillageEvent>;
    };
    'GET /villages/:slug/events/:id/event.ics': {reply: Uint8Array};
    'GET /villages/:slug/calendar.ics': {
      query: {entryId?: string};
      reply: Uint8Array;
    };
  }
}
