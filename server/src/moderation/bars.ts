import type {Db} from '../db/tables';
import {Refusal} from '../http/refusals';

export function barredIds(db: Db, village: string) {
  return db.selectFrom('bars').select('userId').where('village', '=', village);
}

export async function isBarred(
  db: Db,
  village: string,
  userId: string,
): Promise<boolean> {
  const bar = await barredIds(db, village)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return bar !== undefined;
}

export async function mustNotBeBarred(
  db: Db,
  village: string,
  userId: string,
): Promise<void> {
  if (await isBarred(db, village, userId)) {
    throw new Refusal(403, 'barred', {
      fr: 'La mairie a suspendu votre droit de publier dans ce village. Contactez-la pour en savoir plus.',
      en: 'The town hall has barred you from posting in this village. Contact it to learn more.',
    });
  }
}
