import type {Db} from '../db/tables';
import {findSubject} from './findSubject';

/** Items of every type share these tables, so no foreign key can do this. */
export async function forgetDeletedItems(db: Db): Promise<void> {
  for (const table of ['reports', 'hiddenItems'] as const) {
    const keys = await db
      .selectFrom(table)
      .select(['village', 'itemType', 'itemId'])
      .distinct()
      .execute();
    for (const key of keys) {
      if (!(await findSubject(db, key.village, key))) {
        await db
          .deleteFrom(table)
          .where(eb => eb.and(key))
          .execute();
      }
    }
  }
}
