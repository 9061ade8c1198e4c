import type {Instant} from '../api';

/** What an operator should pass on to whoever hosts the site. */
export interface HostingStatus {
  /** Of the last daily backup that succeeded. */
  lastBackupAt: Instant | null;
  isBackupStale: boolean;
  sendsMail: boolean;
}

declare module '../api' {
  interface Routes {
    'GET /villages/:slug/hosting': {reply: HostingStatus};
  }
}
