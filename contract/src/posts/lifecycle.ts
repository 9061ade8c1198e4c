import type {Instant} from '../api';
import {DAY_MS} from '../time/days';
import type {Post} from './post';

export const RENEWAL_DAYS = 7;
export const REMINDER_DAYS = 3;
export const PURGE_DAYS = 180;

export type PostState = 'current' | 'hidden' | 'resolved' | 'expired';

interface Lifetime {
  expiresAt: Instant;
  resolvedAt?: Instant | null;
}

export function hasExpired({expiresAt}: Lifetime, now: number): boolean {
  return Date.parse(expiresAt) <= now;
}

/** Goes by the clock, since a saved post keeps the status that it was fetched with. */
export function stateOf(
  post: Pick<Post, 'status' | 'expiresAt'>,
  now: number,
): PostState {
  if (post.status === 'open' || post.status === 'active') {
    return hasExpired(post, now) ? 'expired' : 'current';
  }
  return post.status;
}

export function canRenew(post: Lifetime, now: number): boolean {
  return !post.resolvedAt && hasExpired(post, now + RENEWAL_DAYS * DAY_MS);
}
