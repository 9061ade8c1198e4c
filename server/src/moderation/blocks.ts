import type {Db} from '../db/tables';
import {Refusal} from '../http/refusals';

function blockedIds(db: Db, blockerId: string) {
  return db
    .selectFrom('blocks')
    .select('userId')
    .where('blockerId', '=', blockerId);
}

/** Those whom the user has blocked, and those who have blocked the user. */
export function estrangedIds(db: Db, userId: string) {
  return blockedIds(db, userId).union(
    db
      .selectFrom('blocks')
      .select('blockerId as userId')
      .where('userId', '=', userId),
  );
}

export async function hasBlocked(
  db: Db,
  blockerId: string,
  userId: string,
): Promise<boolean> {
  const block = await blockedIds(db, blockerId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return block !== undefined;
}

/** Refuses whichever of the two blocked the other. */
export async function mustNotBeBlocked(
  db: Db,
  a: string,
  b: string,
): Promise<void> {
  if ((await hasBlocked(db, a, b)) || (await hasBlocked(db, b, a))) {
    throw new Refusal(403, 'blocked', {
      fr: 'Vous ne pouvez pas écrire à cette personne.',
      en: 'You cannot write to this person.',
    });
  }
}
