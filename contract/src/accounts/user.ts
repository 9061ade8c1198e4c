import type {Instant} from '../api';
import type {NewVillage} from '../villages/village';

export const MIN_PASSWORD_LENGTH = 8;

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

export interface Setup {
  token: string;
  village: NewVillage;
  operator: SignUp;
}

declare module '../api' {
  interface Routes {
    'POST /auth/sign-up': {body: SignUp; reply: Session};
    'POST /auth/sign-in': {body: Credentials; reply: Session};
    'POST /auth/refresh': {body: {refreshToken: string}; reply: Session};
    'POST /auth/sign-out': {body: {refreshToken: string}; reply: void};
    /** Without `byEmail`, the host gives the link with `village reset-link`. */
    'POST /auth/forgotten-password': {
      body: {email: string};
      reply: {byEmail: boolean};
    };
    'POST /auth/reset-password': {
      body: {token: string; password: string};
      reply: Session;
    };
    'POST /setup': {body: Setup; reply: Session};
    'GET /me': {reply: User};
    'PATCH /me': {body: {displayName: string}; reply: User};
    'DELETE /me': {body: {password: string}; reply: void};
    'PUT /me/password': {
      body: {password: string; newPassword: string};
      reply: Session;
    };
    'POST /me/favourites': {body: {entryIds: string[]}; reply: User};
    'PUT /me/favourites/:id': {reply: User};
    'DELETE /me/favourites/:id': {reply: User};
  }
}
