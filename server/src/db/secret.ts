import {newToken} from '../signing';
import type {Db} from './tables';

export async function loadSecret(db: Db): Promise<string> {
  await db
    .insertInto('secrets')
    .values({name: 'signing', value: newToken()})
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const {value} = await db
    .selectFrom('secrets')
    .select('value')
    .where('name', '=', 'signing')
    .executeTakeFirstOrThrow();
  return value;
}
