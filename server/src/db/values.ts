import {randomBytes} from 'node:crypto';

import type {Instant} from '@village/contract/api';

export function newId(): string {
  return randomBytes(10).toString('hex');
}

/** Now, or that many milliseconds from now. */
export function now(plusMs = 0): Instant {
  return new Date(Date.now() + plusMs).toISOString();
}
