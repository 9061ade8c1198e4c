import type {Page} from '@village/contract/api';
import {
  isValidOn,
  type Deal,
  type DealQuery,
} from '@village/contract/deals/deal';
import {today} from '@village/contract/time/clock';
import type {InferResult} from 'kysely';

import {mapPage, pageOf} from '../db/paging';
import type {Db} from '../db/tables';
import {liveEntries} from '../entries/store';
import type {VillageRecord} from '../villages/lookup';

export function dealsOf(db: Db, village: string, entryId?: string) {
  const deals = liveEntries(db, village)
    .innerJoin('deals', 'deals.entryId', 'entries.id')
    .where('deals.village', '=', village)
    .selectAll('deals')
    .select([
      'entries.name as entryName',
      'entries.category as entryCategory',
      'entries.logoUrl as entryLogoUrl',
      'entries.active as entryActive',
    ]);
  return entryId ? deals.where('deals.entryId', '=', entryId) : deals;
}

export type StoredDeal = InferResult<ReturnType<typeof dealsOf>>[number];

export function toDeal({
  authorId,
  createdAt,
  entryActive,
  ...deal
}: StoredDeal): Deal {
  return {...deal, hasCode: deal.code !== null, pushSent: deal.pushSent === 1};
}

export function withoutCode(deal: StoredDeal): Deal {
  return {...toDeal(deal), code: null};
}

export function findDeal(
  db: Db,
  village: string,
  id: string,
): Promise<StoredDeal | undefined> {
  return dealsOf(db, village).where('deals.id', '=', id).executeTakeFirst();
}

export function isOffered(deal: StoredDeal, {clock}: VillageRecord): boolean {
  return (
    deal.status === 'published' &&
    deal.entryActive === 1 &&
    isValidOn(deal, today(clock))
  );
}

/** Today's deals, those that end soonest first. */
export async function offeredDeals(
  db: Db,
  {slug, clock}: VillageRecord,
  {entryId, cursor}: DealQuery,
  size?: number,
): Promise<Page<Deal>> {
  const offered = dealsOf(db, slug, entryId)
    .where('deals.status', '=', 'published')
    .where('entries.active', '=', 1)
    .where('deals.validFrom', '<=', today(clock))
    .where('deals.validTo', '>=', today(clock));
  return mapPage(
    await pageOf(offered, {
      by: 'deals.validTo',
      direction: 'asc',
      cursor,
      size,
    }),
    withoutCode,
  );
}
