import type {Db} from '../db/tables';

/** The ids that a village keeps out of its lists: `.where('id', 'not in', excludedIds(db, slug))`. */
export function excludedIds(db: Db, village: string) {
  return db
    .selectFrom('exclusions')
    .select('exclusions.itemId')
    .where('exclusions.village', '=', village);
}
