import {
  INVITATION_DAYS,
  type Offer,
  type PendingInvitation,
} from '@village/contract/publishers/publisher';
import {DAY_MS} from '@village/contract/time/days';

import type {Db, Trx} from '../db/tables';
import {newId, now} from '../db/values';
import {findEntry} from '../entries/store';
import {conflict, notFound} from '../http/refusals';
import {digest, newToken} from '../signing';
import type {VillageRow} from '../villages/tables';
import {addMember, membersOf, type TeamKey} from './members';

const MAX_PENDING = 10;

export function pendingInvitations(
  db: Db,
  {village, entryId}: TeamKey,
): Promise<PendingInvitation[]> {
  return db
    .selectFrom('invitations')
    .select(['id', 'expiresAt'])
    .where('village', '=', village)
    .where('entryId', entryId ? '=' : 'is', entryId)
    .where('expiresAt', '>', now())
    .orderBy('expiresAt')
    .execute();
}

export async function invite(trx: Trx, team: TeamKey, inviterId: string) {
  if ((await pendingInvitations(trx, team)).length >= MAX_PENDING) {
    throw conflict('too_many_invitations', {
      fr: `${MAX_PENDING} invitations sont déjà en attente. Annulez-en une.`,
      en: `${MAX_PENDING} invitations are already waiting. Cancel one.`,
    });
  }
  const token = newToken();
  const invitation = {id: newId(), expiresAt: now(INVITATION_DAYS * DAY_MS)};
  await trx
    .insertInto('invitations')
    .values({
      ...invitation,
      ...team,
      inviterId,
      tokenDigest: digest(token),
      createdAt: now(),
    })
    .execute();
  return {...invitation, token};
}

export async function offerOf(
  db: Db,
  village: VillageRow,
  token: string,
): Promise<Offer> {
  const invitation = await db
    .selectFrom('invitations')
    .select('entryId')
    .where('village', '=', village.slug)
    .where('tokenDigest', '=', digest(token))
    .where('expiresAt', '>', now())
    .executeTakeFirst();
  const subject = invitation?.entryId
    ? await findEntry(db, village.slug, invitation.entryId)
    : village;
  if (!invitation || !subject) {
    throw notFound({
      fr: 'Cette invitation a expiré ou a déjà servi.',
      en: 'This invitation has expired or has already been used.',
    });
  }
  return {entryId: invitation.entryId, name: subject.name};
}

export async function acceptOffer(
  trx: Trx,
  village: VillageRow,
  token: string,
  userId: string,
): Promise<Offer> {
  const offer = await offerOf(trx, village, token);
  const team = {village: village.slug, entryId: offer.entryId};
  // Someone who tries their own link leaves it good for the person it is meant for.
  if (!(await membersOf(trx, team)).some(member => member.id === userId)) {
    await addMember(trx, team, userId);
    await trx
      .deleteFrom('invitations')
      .where('tokenDigest', '=', digest(token))
      .execute();
  }
  return offer;
}

/** So that someone who is removed cannot come back through a link of their own. */
export async function voidInvitationsBy(
  trx: Trx,
  {village, entryId}: TeamKey,
  inviterId: string,
): Promise<void> {
  const theirs = trx
    .deleteFrom('invitations')
    .where('village', '=', village)
    .where('inviterId', '=', inviterId);
  await (entryId ? theirs.where('entryId', '=', entryId) : theirs).execute();
}

export async function purgeInvitations(db: Db): Promise<void> {
  await db.deleteFrom('invitations').where('expiresAt', '<=', now()).execute();
}
