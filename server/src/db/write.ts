import type {Db, Trx} from './tables';

const DEADLOCK = '40P01';
const ATTEMPTS = 3;

/**
 * A transaction for data that belongs to no village. Use `trx` alone inside it:
 * SQLite has one connection, so a query on `db` would wait for ever.
 */
export async function transact<Result>(
  db: Db,
  work: (trx: Trx) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await db.transaction().execute(work);
    } catch (error) {
      if (
        (error as {code?: string}).code !== DEADLOCK ||
        attempt === ATTEMPTS
      ) {
        throw error;
      }
    }
  }
}

/** Outdates those villages' cached replies in every process, and locks them until the commit. */
export async function bumpRevisions(
  trx: Trx,
  slugs: Iterable<string>,
): Promise<void> {
  for (const slug of [...new Set(slugs)].sort()) {
    await trx
      .updateTable('villages')
      .set(eb => ({revision: eb('revision', '+', 1)}))
      .where('slug', '=', slug)
      .execute();
  }
}

/**
 * The way to change a village's data. Writers of one village take turns, so a
 * count made inside still holds at the insert that follows it.
 */
export function writeVillage<Result>(
  db: Db,
  slugs: string | string[],
  work: (trx: Trx) => Promise<Result>,
): Promise<Result> {
  return transact(db, async trx => {
    await bumpRevisions(trx, [slugs].flat());
    return work(trx);
  });
}

/** Makes one user's writes take turns, for a quota that spans villages. */
export async function lockUser(trx: Trx, userId: string): Promise<void> {
  await trx
    .updateTable('users')
    .set(eb => ({createdAt: eb.ref('createdAt')}))
    .where('id', '=', userId)
    .execute();
}
