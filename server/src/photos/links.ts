import {API_PREFIX} from '@village/contract/api';
import {MINUTE_MS} from '@village/contract/time/days';

import type {Secret} from '../db/secret';
import {isSameToken, sign} from '../signing';

const SIGNED_STEP_MS = 15 * MINUTE_MS;

export function photoUrl(id: string): string {
  return `${API_PREFIX}/photos/${id}`;
}

/** Also reads a link that is absolute or signed. Empty when it is not one of ours. */
export function photoIdOf(url: string): string {
  return /\/photos\/(\w+)(?:\?|$)/.exec(url)?.[1] ?? '';
}

/** A link to a concealed photo. It lasts 15 to 30 minutes, in steps so that it can be cached. */
export function signPhotoUrl(secret: Secret, url: string): string {
  const id = photoIdOf(url);
  const until = (Math.floor(Date.now() / SIGNED_STEP_MS) + 2) * SIGNED_STEP_MS;
  return `${photoUrl(id)}?until=${until}&signature=${sign(secret, 'photo', id, until)}`;
}

export function isSigned(
  secret: Secret,
  id: string,
  {until = '', signature = ''},
): boolean {
  return (
    Number(until) > Date.now() &&
    isSameToken(signature, sign(secret, 'photo', id, until))
  );
}
