import type {Instant} from '../api';

export type Role = 'resident' | 'publisher' | 'operator';

/** A role in one village. A user with none there is a resident. */
export interface Membership {
  /** The village's slug. */
  village: string;
  role: Role;
  /** The first of `publisherEntryIds`. */
  publisherEntryId: string | null;
  /** The entries that the user publishes for: a baker may also chair a club. */
  publisherEntryIds: string[];
}

export interface User {
  id: string;
  email: string;
  displayName: string;
  memberships: Membership[];
  topics: string[];
  /** Entry ids, from any village. */
  favourites: string[];
  createdAt: Instant;
}

export interface Session {
  accessToken: string;
  refreshToken: string;
  user: User;
}

export interface Credentials {
  email: string;
  password: string;
}

export interface SignUp extends Credentials {
  displayName: string;
}

declare module '../api' {
  interface Routes {
    'POST /auth/sign-up': {body: SignUp; reply: Session};
    'POST /auth/sign-in': {body: Credentials; reply: Session};
    'POST /auth/refresh': {body: {refreshToken: string}; reply: Session};
    'POST /auth/sign-out': {body: {refreshToken: string}; reply: void};
    'GET /me': {reply: User};
  }
}
