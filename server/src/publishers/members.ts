import type {Member} from '@village/contract/publishers/publisher';

import {grantOperator} from '../accounts/store';
import type {Db, Trx} from '../db/tables';
import {now} from '../db/values';
import {conflict, found} from '../http/refusals';

/** The publishers of an entry or, when it is null, the operators of the village. */
export interface TeamKey {
  village: string;
  entryId: string | null;
}

export function membersOf(
  db: Db,
  {village, entryId}: TeamKey,
): Promise<Member[]> {
  const seats = entryId
    ? db
        .selectFrom('publishers')
        .select(['userId', 'createdAt'])
        .where('village', '=', village)
        .where('entryId', '=', entryId)
    : db
        .selectFrom('operators')
        .select(['userId', 'createdAt'])
        .where('village', '=', village);
  return db
    .selectFrom(seats.as('seats'))
    .innerJoin('users', 'users.id', 'seats.userId')
    .select(['users.id', 'users.displayName', 'seats.createdAt as since'])
    .orderBy('since')
    .execute();
}

export async function addMember(
  trx: Trx,
  {village, entryId}: TeamKey,
  userId: string,
): Promise<void> {
  if (!entryId) {
    return grantOperator(trx, village, userId);
  }
  await trx
    .insertInto('publishers')
    .values({userId, entryId, village, createdAt: now()})
    .onConflict(clash => clash.doNothing())
    .execute();
  // However they came in, their request needs no answer any more.
  await trx
    .updateTable('publisherRequests')
    .set({status: 'approved', decidedAt: now()})
    .where('userId', '=', userId)
    .where('entryId', '=', entryId)
    .where('status', '=', 'pending')
    .execute();
}

export async function removeMember(
  trx: Trx,
  team: TeamKey,
  userId: string,
): Promise<void> {
  const members = await membersOf(trx, team);
  found(members.find(member => member.id === userId));
  if (team.entryId) {
    await trx
      .deleteFrom('publishers')
      .where('entryId', '=', team.entryId)
      .where('userId', '=', userId)
      .execute();
    return;
  }
  if (members.length === 1) {
    throw conflict('last_operator', {
      fr: 'Le village doit garder un gestionnaire. Invitez d’abord la personne qui vous succède.',
      en: 'The village must keep an operator. Invite your successor first.',
    });
  }
  await trx
    .deleteFrom('operators')
    .where('village', '=', team.village)
    .where('userId', '=', userId)
    .execute();
}
