import {dealQuerySchema, dealSchema} from '@village/contract/deals/schemas';
import {changesOf} from '@village/contract/validation/fields';

import {mustPublishFor, publishesFor, type Caller} from '../accounts/caller';
import type {Context} from '../context';
import {mapPage, pageOf} from '../db/paging';
import type {Trx} from '../db/tables';
import {writeVillage} from '../db/write';
import type {Api} from '../http/api';
import {found, notFound, validated} from '../http/refusals';
import {withdrawNotifications} from '../notifications/withdraw';
import {createDeal} from './creation';
import {
  dealsOf,
  findDeal,
  isOffered,
  offeredDeals,
  toDeal,
  withoutCode,
} from './store';

async function managedDeal(
  trx: Trx,
  village: string,
  id: string,
  caller: Caller,
) {
  const deal = found(await findDeal(trx, village, id));
  mustPublishFor(caller, deal.entryId);
  return deal;
}

export function dealRoutes(api: Api, {db}: Context): void {
  api.route(
    'GET /villages/:slug/deals',
    {
      summary: 'Lists today’s deals, without their codes',
      access: 'anyone',
      sharedBy: 'everyone',
      query: dealQuerySchema,
    },
    ({village, query}) => offeredDeals(db, village, query),
  );

  api.route(
    'GET /villages/:slug/deals/:id',
    {
      summary: 'Gives a deal, with its code to a signed-in user',
      access: 'anyone',
      sharedBy: 'guests',
    },
    async ({village, params, caller}) => {
      const deal = found(await findDeal(db, village.slug, params.id));
      if (!isOffered(deal, village) && !publishesFor(caller, deal.entryId)) {
        throw notFound();
      }
      return caller ? toDeal(deal) : withoutCode(deal);
    },
  );

  api.route(
    'GET /villages/:slug/managed-deals',
    {
      summary: 'Lists the caller’s deals, past and to come',
      access: 'publisher',
      query: dealQuerySchema,
    },
    async ({village, caller, query: {entryId, cursor}}) => {
      const all = dealsOf(db, village.slug, entryId);
      const managed = caller.isOperator
        ? all
        : all.where('deals.entryId', 'in', caller.entryIds);
      return mapPage(
        await pageOf(managed, {by: 'deals.validTo', direction: 'desc', cursor}),
        toDeal,
      );
    },
  );

  api.route(
    'POST /villages/:slug/deals',
    {
      summary: 'Offers a deal for an entry',
      access: 'publisher',
      body: dealSchema,
    },
    ({village, caller, body}) =>
      writeVillage(db, village.slug, async trx =>
        toDeal(await createDeal(trx, village, caller, body)),
      ),
  );

  api.route(
    'PATCH /villages/:slug/deals/:id',
    {
      summary: 'Edits a deal, which stays with its entry',
      access: 'publisher',
      body: changesOf(dealSchema),
    },
    ({village: {slug}, params: {id}, caller, body}) =>
      writeVillage(db, slug, async trx => {
        const deal = await managedDeal(trx, slug, id, caller);
        const {push, ...edited} = validated(dealSchema, {
          ...deal,
          ...body,
          entryId: deal.entryId,
        });
        await trx
          .updateTable('deals')
          .set(edited)
          .where('id', '=', id)
          .execute();
        return toDeal({...deal, ...edited});
      }),
  );

  api.route(
    'DELETE /villages/:slug/deals/:id',
    {summary: 'Deletes a deal', access: 'publisher'},
    ({village: {slug}, params: {id}, caller}) =>
      writeVillage(db, slug, async trx => {
        await managedDeal(trx, slug, id, caller);
        await withdrawNotifications(trx, `deal:${id}`);
        await trx.deleteFrom('deals').where('id', '=', id).execute();
      }),
  );
}
