import type {DealInput} from '@village/contract/deals/deal';
import {instantAt} from '@village/contract/time/clock';
import {shiftDay} from '@village/contract/time/days';

import {mustPublishFor, type Caller} from '../accounts/caller';
import {flag, type Trx} from '../db/tables';
import {newId, now} from '../db/values';
import {requireEntry} from '../entries/store';
import {found} from '../http/refusals';
import {pushNews} from '../publications/push';
import type {VillageRecord} from '../villages/lookup';
import {findDeal, isOffered, type StoredDeal} from './store';

export async function createDeal(
  trx: Trx,
  village: VillageRecord,
  caller: Caller,
  {push, ...fields}: DealInput,
): Promise<StoredDeal> {
  const {slug, clock} = village;
  mustPublishFor(caller, fields.entryId);
  await requireEntry(trx, slug, fields.entryId);
  const id = newId();
  await trx
    .insertInto('deals')
    .values({
      ...fields,
      id,
      village: slug,
      authorId: caller.id,
      status: 'published',
      pushSent: 0,
      createdAt: now(),
    })
    .execute();
  const deal = found(await findDeal(trx, slug, id));
  if (!push || !isOffered(deal, village)) {
    return deal;
  }
  const usefulUntil = instantAt(clock, shiftDay(deal.validTo, 1));
  const pushSent = flag(
    await pushNews(trx, village, caller, {
      ...deal,
      target: `deal:${id}`,
      topic: 'deals',
      usefulUntil,
    }),
  );
  await trx.updateTable('deals').set({pushSent}).where('id', '=', id).execute();
  return {...deal, pushSent};
}
