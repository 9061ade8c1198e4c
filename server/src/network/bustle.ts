import type {Bustle} from '@village/contract/network/network';

import type {Db} from '../db/tables';
import {listedEntries} from '../entries/store';
import type {VillageRecord} from '../villages/lookup';

export async function bustleOf(
  db: Db,
  village: VillageRecord,
): Promise<Bustle> {
  const kinds = await listedEntries(db, village.slug)
    .select(eb => ['kind', eb.fn.countAll<number>().as('count')])
    .groupBy('kind')
    .execute();
  const entries = (kind: string) =>
    kinds.find(row => row.kind === kind)?.count ?? 0;
  return {
    merchants: entries('merchant'),
    associations: entries('association'),
    eventsThisWeek: 0,
    lostAnimals: 0,
  };
}
