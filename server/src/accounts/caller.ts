import type {FastifyRequest} from 'fastify';

import type {Context} from '../context';
import {forbidden, notSignedIn} from '../http/refusals';
import type {Access} from '../http/route';
import {rolesOf} from './roles';

/** The signed-in user, with their roles in the village that the route names and no other. */
export interface Caller {
  id: string;
  sessionId: string;
  displayName: string;
  isOperator: boolean;
  /** The entries that they publish for. */
  entryIds: string[];
}

function sessionIdOf(
  request: FastifyRequest,
  header: string,
  key: string,
): string {
  try {
    return request.server.jwt.verify<{sid: string}>(
      header.replace(/^Bearer /i, ''),
      {key},
    ).sid;
  } catch {
    throw notSignedIn();
  }
}

export async function identify(
  {db, secret}: Context,
  request: FastifyRequest,
  slug?: string,
): Promise<Caller | undefined> {
  const header = request.headers.authorization;
  if (!header) {
    return undefined;
  }
  const user = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'users.displayName', 'sessions.id as sessionId'])
    .where('sessions.id', '=', sessionIdOf(request, header, secret.value))
    .executeTakeFirst();
  if (!user) {
    throw notSignedIn();
  }
  const roles = slug ? (await rolesOf(db, user.id)).get(slug) : undefined;
  return {...user, isOperator: false, entryIds: [], ...roles};
}

export function admit(access: Access, caller: Caller | undefined): void {
  if (access === 'anyone') {
    return;
  }
  if (!caller) {
    throw notSignedIn();
  }
  if (
    access !== 'user' &&
    !caller.isOperator &&
    !(access === 'publisher' && caller.entryIds.length > 0)
  ) {
    throw forbidden();
  }
}

/** A null entry is the town hall, for which only the operator speaks. */
export function publishesFor(
  caller: Caller | undefined,
  entryId: string | null,
): boolean {
  return (
    caller !== undefined &&
    (caller.isOperator ||
      (entryId !== null && caller.entryIds.includes(entryId)))
  );
}

export function mustPublishFor(caller: Caller, entryId: string | null): void {
  if (!publishesFor(caller, entryId)) {
    throw forbidden({
      fr: 'Vous ne pouvez agir que pour votre propre fiche.',
      en: 'You can act only for your own entry.',
    });
  }
}
