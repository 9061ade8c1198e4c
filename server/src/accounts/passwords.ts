import {hash, verify} from '@node-rs/argon2';
import {HOUR_MS, MINUTE_MS} from '@village/contract/time/days';
import pLimit from 'p-limit';

import type {Db} from '../db/tables';
import {refund, spend, type Allowance} from '../db/throttle';
import {tooFast} from '../http/refusals';
import type {UserRow} from './tables';

// Hashing shares Node's four threads with compression, which readers wait for.
const twoAtATime = pLimit(2);

export function hashPassword(password: string): Promise<string> {
  return twoAtATime(() => hash(password.normalize()));
}

function guessAllowances(email: string, ip: string): Allowance[] {
  return [
    {key: `guess ${email} from ${ip}`, limit: 10, windowMs: 15 * MINUTE_MS},
    {key: `guess ${email}`, limit: 50, windowMs: HOUR_MS},
    {key: `guess from ${ip}`, limit: 600, windowMs: 15 * MINUTE_MS},
  ];
}

interface Attempt {
  email: string;
  password: string;
  ip: string;
}

/**
 * Checks a password within the limits on guessing. An attempt is counted before
 * it is checked, so that simultaneous ones cannot slip past, and a right one is refunded.
 */
export async function isRightPassword(
  db: Db,
  user: UserRow | undefined,
  {email, password, ip}: Attempt,
): Promise<boolean> {
  const allowances = guessAllowances(email, ip);
  for (const allowance of allowances) {
    if (!(await spend(db, allowance))) {
      throw tooFast();
    }
  }
  if (!user) {
    // An unknown address takes as long to refuse as a known one.
    await hashPassword(password);
    return false;
  }
  const isRight = await twoAtATime(() =>
    verify(user.passwordHash, password.normalize()),
  );
  if (isRight) {
    await refund(db, allowances);
  }
  return isRight;
}
