import type {Instant} from '@village/contract/api';
import type {Language} from '@village/contract/language';

export interface UserRow {
  id: string;
  email: string;
  passwordHash: string;
  displayName: string;
  /** For e-mails, which are written when no request says which. */
  language: Language;
  /** A JSON array. */
  topics: string;
  createdAt: Instant;
}

export interface SessionRow {
  id: string;
  userId: string;
  /** The number of the latest refresh token. */
  generation: number;
  usedAt: Instant;
}

declare module '../db/tables' {
  interface Tables {
    users: UserRow;
    sessions: SessionRow;
    operators: {userId: string; village: string; createdAt: Instant};
    publishers: {
      userId: string;
      entryId: string;
      village: string;
      createdAt: Instant;
    };
    favourites: {userId: string; entryId: string};
  }
}
