import type {Db, Trx} from '../db/tables';

const NAME = 'notifications';

/**
 * The counter's row stays locked until the commit, so numbers become visible in
 * order. It never falls behind the clock: a database restored to an earlier
 * state then still gives numbers above those that devices have seen.
 */
export async function nextSequence(trx: Trx): Promise<number> {
  const floor = Date.now();
  const {value} = await trx
    .insertInto('sequences')
    .values({name: NAME, value: floor})
    .onConflict(clash =>
      clash.column('name').doUpdateSet(eb => ({
        value: eb
          .case()
          .when('sequences.value', '>=', floor)
          .then(eb('sequences.value', '+', 1))
          .else(eb.ref('excluded.value'))
          .end(),
      })),
    )
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}

export async function lastSequence(db: Db): Promise<number> {
  const row = await db
    .selectFrom('sequences')
    .select('value')
    .where('name', '=', NAME)
    .executeTakeFirst();
  return row?.value ?? 0;
}
