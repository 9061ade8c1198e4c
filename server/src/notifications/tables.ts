import type {Instant} from '@village/contract/api';
import type {Notification} from '@village/contract/notifications/notification';
import type {Topic} from '@village/contract/notifications/topics';

import type {Flag} from '../db/tables';

/** Whom a notification is for, and what a device listens to: a topic or an account. */
export type Audience = Topic | `@${string}`;

export const accountAudience = (userId: string): Audience => `@${userId}`;

type JsonColumn = 'topics' | 'title' | 'body';

export interface NotificationRow
  extends Omit<Notification, JsonColumn>, Record<JsonColumn, string> {
  /** The row goes with this account, as it does with its recipient's. */
  authorId: string | null;
  usefulUntil: Instant;
  awaitsMail: Flag;
  /** Written in the operator's composer. */
  composed: Flag;
}

export interface DeviceRow {
  /** The digest of the device's token. */
  id: string;
  platform: string;
  /** Goes null when the session ends, and personal notifications stop with it. */
  sessionId: string | null;
  updatedAt: Instant;
}

declare module '../db/tables' {
  interface Tables {
    sequences: {name: string; value: number};
    notifications: NotificationRow;
    audiences: {notificationId: string; audience: Audience; sequence: number};
    notificationKeys: {key: string; createdAt: Instant};
    devices: DeviceRow;
    /** `since` is the last sequence number given out before the device subscribed. */
    subscriptions: {deviceId: string; audience: Audience; since: number};
    spentPushes: {id: string; userId: string; createdAt: Instant};
    mailOptOuts: {userId: string};
  }
}
