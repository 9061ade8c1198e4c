import type {User} from '@village/contract/accounts/user';

import type {Db, Trx} from '../db/tables';
import {newId, now} from '../db/values';
import {rolesOf} from './roles';
import type {UserRow} from './tables';

export type NewUser = Pick<
  UserRow,
  'email' | 'displayName' | 'passwordHash' | 'language'
>;

export function userByEmail(
  db: Db,
  email: string,
): Promise<UserRow | undefined> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
}

export function userById(db: Db, id: string): Promise<UserRow | undefined> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
}

/** The new account's id, or undefined when the address already has one. */
export async function createUser(
  db: Db,
  user: NewUser,
): Promise<string | undefined> {
  const created = await db
    .insertInto('users')
    .values({...user, id: newId(), topics: '[]', createdAt: now()})
    .onConflict(clash => clash.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  return created?.id;
}

/** Also signs the account out everywhere. */
export async function setPassword(
  trx: Trx,
  userId: string,
  passwordHash: string,
): Promise<void> {
  await trx
    .updateTable('users')
    .set({passwordHash})
    .where('id', '=', userId)
    .execute();
  await trx.deleteFrom('sessions').where('userId', '=', userId).execute();
}

export async function grantOperator(
  trx: Trx,
  village: string,
  userId: string,
): Promise<void> {
  await trx
    .insertInto('operators')
    .values({userId, village, createdAt: now()})
    .onConflict(clash => clash.doNothing())
    .execute();
}

/** Makes the account, or resets its password, and lets it run the village. */
export async function makeOperator(
  trx: Trx,
  village: string,
  user: NewUser,
): Promise<string> {
  await createUser(trx, user);
  const {id} = await trx
    .selectFrom('users')
    .select('id')
    .where('email', '=', user.email)
    .executeTakeFirstOrThrow();
  await setPassword(trx, id, user.passwordHash);
  await grantOperator(trx, village, id);
  return id;
}

/** An account as its own user sees it. */
export async function loadUser(db: Db, id: string): Promise<User> {
  const {topics, ...user} = await db
    .selectFrom('users')
    .select(['id', 'email', 'displayName', 'topics', 'createdAt'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const favourites = await db
    .selectFrom('favourites')
    .select('entryId')
    .where('userId', '=', id)
    .orderBy('entryId')
    .execute();
  return {
    ...user,
    topics: JSON.parse(topics),
    favourites: favourites.map(row => row.entryId),
    memberships: [...(await rolesOf(db, id))].map(
      ([village, {isOperator, entryIds}]) => ({
        village,
        role: isOperator ? 'operator' : 'publisher',
        publisherEntryId: entryIds[0] ?? null,
        publisherEntryIds: entryIds,
      }),
    ),
  };
}
