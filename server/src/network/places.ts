import type {Page} from '@village/contract/api';
import type {
  NetworkQuery,
  PlacedVillage,
} from '@village/contract/network/network';
import {roundedKm, type Position} from '@village/contract/villages/distance';
import {sql} from 'kysely';

import type {Db} from '../db/tables';
import type {VillageRecord} from '../villages/lookup';
import {toSummary, villagesMatching} from '../villages/store';
import type {VillageRow} from '../villages/tables';

const PAGE_SIZE = 20;

export function place(from: Position, village: VillageRow): PlacedVillage {
  return {...toSummary(village), distanceKm: roundedKm(from, village)};
}

/** The server's villages beyond this one and its neighbours, nearest first. */
export async function otherVillages(
  db: Db,
  from: VillageRecord,
  {q, cursor}: NetworkQuery,
): Promise<Page<PlacedVillage>> {
  const skipped = Number(cursor ?? 0);
  // A flat map orders places well enough, and needs no function that SQLite lacks.
  const north = sql`(lat - ${from.lat})`;
  const east = sql`((lng - ${from.lng}) * ${Math.cos((from.lat * Math.PI) / 180)})`;
  const rows = await villagesMatching(db, q)
    .where('slug', 'not in', [from.slug, ...from.neighbourSlugs])
    .orderBy(sql`${north} * ${north} + ${east} * ${east}`)
    .orderBy('slug')
    .limit(PAGE_SIZE + 1)
    .offset(skipped)
    .execute();
  return {
    items: rows.slice(0, PAGE_SIZE).map(row => place(from, row)),
    nextCursor: rows.length > PAGE_SIZE ? String(skipped + PAGE_SIZE) : null,
  };
}
