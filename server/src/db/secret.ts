import {newToken} from '../signing';
import type {Db} from './tables';

function stored(db: Db) {
  return db.selectFrom('secrets').select('value').where('name', '=', 'signing');
}

/** Signs tokens and links. Made at random with the database and kept in it, so a restore replaces it. */
export class Secret {
  value = '';

  constructor(private readonly db: Db) {}

  async refresh(): Promise<void> {
    const row =
      (await stored(this.db).executeTakeFirst()) ?? (await this.make());
    this.value = row.value;
  }

  private async make(): Promise<{value: string}> {
    await this.db
      .insertInto('secrets')
      .values({name: 'signing', value: newToken()})
      .onConflict(conflict => conflict.doNothing())
      .execute();
    return stored(this.db).executeTakeFirstOrThrow();
  }
}
