import type {Trx} from '../db/tables';
import {deletePhotos} from '../photos/store';
import type {SightingRow} from './tables';

export const sightingHolder = (id: string) => `sighting:${id}`;

/** The count is kept on the report, so that lists need no join. */
export async function recountSightings(
  trx: Trx,
  reportId: string,
): Promise<void> {
  const count = trx
    .selectFrom('sightings')
    .select(eb => eb.fn.countAll<number>().as('count'))
    .where('reportId', '=', reportId);
  await trx
    .updateTable('posts')
    .set({sightingCount: count})
    .where('id', '=', reportId)
    .execute();
}

/** Removes those that fit, with their photos, and gives the village of each. */
export async function removeSightings(
  trx: Trx,
  filter: Partial<Pick<SightingRow, 'id' | 'reportId' | 'authorId'>>,
): Promise<string[]> {
  const removed = await trx
    .deleteFrom('sightings')
    .where(eb => eb.and(filter))
    .returning(['id', 'reportId', 'village'])
    .execute();
  await deletePhotos(
    trx,
    removed.map(({id}) => sightingHolder(id)),
  );
  for (const reportId of new Set(removed.map(one => one.reportId))) {
    await recountSightings(trx, reportId);
  }
  return removed.map(({village}) => village);
}
