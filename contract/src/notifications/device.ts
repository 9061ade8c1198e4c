import type {Instant, Page} from '../api';
import type {Notification} from './notification';
import type {Topic} from './topics';

/** Carries the device's token, which is a secret and so never goes in a URL. */
export const DEVICE_HEADER = 'x-device-token';

export const HEARTBEAT_MS = 25_000;

export const PLATFORMS = ['android', 'ios', 'web'] as const;

export type DevicePlatform = (typeof PLATFORMS)[number];

export interface AfterQuery {
  /** The sequence number of the last notification that the device showed. */
  after?: number;
}

export interface DeviceRegistration extends AfterQuery {
  token: string;
  platform: DevicePlatform;
  topics: Topic[];
}

export interface Device {
  userId: string | null;
  platform: DevicePlatform;
  topics: Topic[];
  updatedAt: Instant;
}

/** `replaced` ends a stream whose device has opened a newer one. */
export type StreamEvent = 'notification' | 'heartbeat' | 'replaced';

declare module '../api' {
  interface Routes {
    'POST /devices': {body: DeviceRegistration; reply: Device};
    'GET /devices/current/notifications': {reply: Page<Notification>};
    'GET /devices/current/missed': {
      query: AfterQuery;
      reply: Page<Notification>;
    };
    'GET /devices/current/stream': {query: AfterQuery; reply: void};
  }
}
