import type {Page} from '../api';
import type {
  Publication,
  PublicationInput,
  PublicationQuery,
} from '../publications/publication';

export interface AnnouncementInput extends PublicationInput {
  body: string;
}

export interface Announcement extends Publication {
  body: string;
}

declare module '../api' {
  interface Routes {
    'GET /villages/:slug/announcements': {
      query: PublicationQuery;
      reply: Page<Announcement>;
    };
    'POST /villages/:slug/announcements': {
      body: AnnouncementInput;
      reply: Announcement;
    };
    'GET /villages/:slug/announcements/:id': {reply: Announcement};
    'PATCH /villages/:slug/announcements/:id': {
      body: Partial<AnnouncementInput>;
      reply: Announcement;
    };
    'DELETE /villages/:slug/announcements/:id': {reply: void};
    'GET /villages/:slug/managed-announcements': {
      query: PublicationQuery;
      reply: Page<Announcement>;
    };
  }
}
