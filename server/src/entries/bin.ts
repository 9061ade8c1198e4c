import type {Instant} from '@village/contract/api';
import {RESTORE_DAYS, type Entry} from '@village/contract/directory/entry';
import {DAY_MS} from '@village/contract/time/days';

import type {Db, Trx} from '../db/tables';
import {now} from '../db/values';
import {writeVillage} from '../db/write';
import {features} from '../features';
import {found} from '../http/refusals';
import {withdrawNotifications} from '../notifications/withdraw';
import {concealPhotos, deletePhotos} from '../photos/store';
import {logoHolder} from './editing';
import {toEntry} from './rows';
import {ensureRoomFor, requireEntry} from './store';

/** Entries deleted before this instant are past restoring. */
export const restorableSince = () => now(-RESTORE_DAYS * DAY_MS);

export const restorableUntil = (deletedAt: Instant): Instant =>
  new Date(Date.parse(deletedAt) + RESTORE_DAYS * DAY_MS).toISOString();

export async function deleteEntry(
  trx: Trx,
  village: string,
  id: string,
): Promise<void> {
  await requireEntry(trx, village, id);
  await trx
    .updateTable('entries')
    .set({deletedAt: now()})
    .where('id', '=', id)
    .execute();
  await concealPhotos(trx, logoHolder(id), true);
  await withdrawNotifications(trx, `entry:${id}`);
}

export async function restoreEntry(
  trx: Trx,
  village: string,
  id: string,
): Promise<Entry> {
  await ensureRoomFor(trx, village, 1);
  const row = await trx
    .updateTable('entries')
    .set({deletedAt: null})
    .where('village', '=', village)
    .where('id', '=', id)
    .where('deletedAt', '>=', restorableSince())
    .returningAll()
    .executeTakeFirst();
  const entry = toEntry(found(row));
  await concealPhotos(trx, logoHolder(id), false);
  return entry;
}

/** Removes entries for good, with all that belongs to them. */
export async function eraseEntries(trx: Trx, ids: string[]): Promise<void> {
  for (const feature of features) {
    await feature.forgetEntries?.(trx, ids);
  }
  await deletePhotos(trx, ids.map(logoHolder));
  await trx.deleteFrom('entries').where('id', 'in', ids).execute();
}

export async function purgeDeletedEntries(db: Db): Promise<void> {
  const overdue = await db
    .selectFrom('entries')
    .select(['id', 'village'])
    .where('deletedAt', '<', restorableSince())
    .execute();
  for (const {id, village} of overdue) {
    await writeVillage(db, village, trx => eraseEntries(trx, [id]));
  }
}
