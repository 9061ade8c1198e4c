import {sql} from 'kysely';

import type {Db} from '../db/tables';

export interface Roles {
  isOperator: boolean;
  entryIds: string[];
}

/** A user's roles by village. Publishing for a deleted entry gives none until it is restored. */
export async function rolesOf(
  db: Db,
  userId: string,
): Promise<Map<string, Roles>> {
  const rows = await db
    .selectFrom('operators')
    .select(['village', sql<string | null>`null`.as('entryId'), 'createdAt'])
    .where('userId', '=', userId)
    .unionAll(
      db
        .selectFrom('publishers')
        .innerJoin('entries', 'entries.id', 'publishers.entryId')
        .select([
          'publishers.village',
          'publishers.entryId',
          'publishers.createdAt as createdAt',
        ])
        .where('publishers.userId', '=', userId)
        .where('entries.deletedAt', 'is', null),
    )
    .orderBy('createdAt')
    .execute();
  const byVillage = new Map<string, Roles>();
  for (const {village, entryId} of rows) {
    const roles = byVillage.get(village) ?? {isOperator: false, entryIds: []};
    if (entryId === null) {
      roles.isOperator = true;
    } else {
      roles.entryIds.push(entryId);
    }
    byVillage.set(village, roles);
  }
  return byVillage;
}

export async function operatorIdsOf(
  db: Db,
  village: string,
): Promise<string[]> {
  const rows = await db
    .selectFrom('operators')
    .select('userId')
    .where('village', '=', village)
    .execute();
  return rows.map(row => row.userId);
}

export async function publisherIdsOf(
  db: Db,
  entryId: string,
): Promise<string[]> {
  const rows = await db
    .selectFrom('publishers')
    .select('userId')
    .where('entryId', '=', entryId)
    .execute();
  return rows.map(row => row.userId);
}
