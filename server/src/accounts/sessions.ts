import type {JWT} from '@fastify/jwt';
import type {Session} from '@village/contract/accounts/user';
import {DAY_MS} from '@village/contract/time/days';

import type {Context} from '../context';
import type {Secret} from '../db/secret';
import type {Db} from '../db/tables';
import {newId, now} from '../db/values';
import {notSignedIn} from '../http/refusals';
import {isSameToken, sign} from '../signing';
import {loadUser} from './store';
import type {SessionRow} from './tables';

const ACCESS_LIFETIME = '15m';
const IDLE_LIFETIME_MS = 365 * DAY_MS;

function refreshTokenOf(
  secret: Secret,
  id: string,
  generation: number,
): string {
  return `${id}.${generation}.${sign(secret, 'refresh', id, generation)}`;
}

function readRefreshToken(secret: Secret, token: string) {
  const [id = '', number] = token.split('.');
  const generation = Number(number);
  return isSameToken(token, refreshTokenOf(secret, id, generation))
    ? {id, generation}
    : undefined;
}

async function issue(
  {db, secret}: Context,
  jwt: JWT,
  {id, userId, generation}: SessionRow,
): Promise<Session> {
  return {
    accessToken: jwt.sign(
      {sub: userId, sid: id},
      {key: secret.value, expiresIn: ACCESS_LIFETIME},
    ),
    refreshToken: refreshTokenOf(secret, id, generation),
    user: await loadUser(db, userId),
  };
}

export async function openSession(
  context: Context,
  jwt: JWT,
  userId: string,
): Promise<Session> {
  const session = {id: newId(), userId, generation: 0, usedAt: now()};
  await context.db.insertInto('sessions').values(session).execute();
  return issue(context, jwt, session);
}

/**
 * Trades a refresh token for the next. It keeps giving that same next one until
 * the next is used, so a reply lost on the way signs nobody out. An older token
 * can only be a copy, and ends the session.
 */
export async function refreshSession(
  context: Context,
  jwt: JWT,
  token: string,
): Promise<Session> {
  const given = readRefreshToken(context.secret, token);
  const session =
    given &&
    (await context.db
      .updateTable('sessions')
      .set({generation: given.generation + 1, usedAt: now()})
      .where('id', '=', given.id)
      .where('generation', '<=', given.generation + 1)
      .where('usedAt', '>', now(-IDLE_LIFETIME_MS))
      .returningAll()
      .executeTakeFirst());
  if (!session) {
    await closeSession(context, token);
    throw notSignedIn();
  }
  return issue(context, jwt, session);
}

export async function closeSession(
  {db, secret}: Context,
  token: string,
): Promise<void> {
  const given = readRefreshToken(secret, token);
  if (given) {
    await db.deleteFrom('sessions').where('id', '=', given.id).execute();
  }
}

export async function purgeSessions(db: Db): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('usedAt', '<', now(-IDLE_LIFETIME_MS))
    .execute();
}
