import type {Instant, Page} from '../api';
import type {Localised} from '../language';
import type {Target} from './target';
import type {Topic} from './topics';

export const PUSHES_PER_WEEK = 3;
export const MAX_PUSH_BODY = 500;
/** The most that a list or a catch-up holds: the latest. */
export const LIST_LIMIT = 100;

export interface Notification {
  id: string;
  /** Rises with each notification of the server. */
  sequence: number;
  village: string;
  /** Empty for a personal notification. */
  topics: Topic[];
  /** The account that a personal notification is for. */
  userId: string | null;
  title: Localised;
  body: Localised;
  /** With none, the notification's text is all there is to read. */
  target: Target | null;
  createdAt: Instant;
  /** Kept for personal notifications only. */
  readAt: Instant | null;
}

export interface PushQuota {
  /** Null for an operator, who has no limit. */
  remaining: number | null;
  /** When the oldest push of the last 7 days stops counting. */
  nextAt: Instant | null;
}

export interface NewPush {
  topic: Topic;
  title: string;
  body: string;
  target?: Target | null;
  /** A request repeated with the same id sends nothing more. */
  requestId?: string;
}

export interface SentPush {
  /** How many devices have the topic switched on. */
  devices: number;
}

export interface NotificationSettings {
  byEmail: boolean;
  /** False when the server has no way to send e-mail. */
  canEmail: boolean;
}

declare module '../api' {
  interface Routes {
    'POST /villages/:slug/pushes': {body: NewPush; reply: SentPush};
    'GET /villages/:slug/pushes': {reply: Page<Notification>};
    'DELETE /villages/:slug/pushes/:id': {reply: void};
    'GET /villages/:slug/push-quota': {reply: PushQuota};
    'POST /me/notifications/read': {body: {ids: string[]}; reply: void};
    'GET /me/notification-settings': {reply: NotificationSettings};
    'PUT /me/notification-settings': {
      body: {byEmail: boolean};
      reply: NotificationSettings;
    };
  }
}
