import {
  createHash,
  createHmac,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';

import type {Secret} from './db/secret';

export function sign(secret: Secret, ...parts: (string | number)[]): string {
  return createHmac('sha256', secret.value)
    .update(JSON.stringify(parts.map(String)))
    .digest('base64url');
}

/** What to store in place of a single-use token. */
export function digest(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export function isSameToken(given: string, expected: string): boolean {
  return timingSafeEqual(
    Buffer.from(digest(given)),
    Buffer.from(digest(expected)),
  );
}

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}
