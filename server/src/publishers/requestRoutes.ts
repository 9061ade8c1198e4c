import {
  decisionSchema,
  requestQuerySchema,
  requestSchema,
} from '@village/contract/publishers/schemas';

import type {Context} from '../context';
import {pageOf} from '../db/paging';
import {writeVillage} from '../db/write';
import type {Api} from '../http/api';
import {decide, makeRequest, requestsFor, requireRequest} from './requests';

export function requestRoutes(api: Api, {db}: Context): void {
  api.route(
    'GET /villages/:slug/publisher-requests',
    {
      summary: 'Lists the caller’s requests; for the operator, everyone’s',
      access: 'user',
      query: requestQuerySchema,
    },
    ({village, caller, query: {status, cursor}}) => {
      const all = requestsFor(db, village.slug, caller);
      return pageOf(status ? all.where('requests.status', '=', status) : all, {
        by: 'requests.createdAt',
        direction: 'desc',
        cursor,
      });
    },
  );

  api.route(
    'GET /villages/:slug/publisher-requests/:id',
    {summary: 'Gives a request to its author or the operator', access: 'user'},
    ({village, caller, params}) =>
      requireRequest(db, village.slug, caller, params.id),
  );

  api.route(
    'POST /villages/:slug/publisher-requests',
    {
      summary: 'Asks to publish for an entry',
      access: 'user',
      body: requestSchema,
    },
    ({village: {slug}, caller, body}) =>
      writeVillage(db, slug, trx => makeRequest(trx, slug, caller, body)),
  );

  api.route(
    'PATCH /villages/:slug/publisher-requests/:id',
    {
      summary: 'Approves or rejects a request',
      access: 'operator',
      body: decisionSchema,
    },
    ({village: {slug}, caller, params, body}) =>
      writeVillage(db, slug, async trx =>
        decide(
          trx,
          await requireRequest(trx, slug, caller, params.id),
          body.status,
        ),
      ),
  );

  api.route(
    'DELETE /villages/:slug/publisher-requests/:id',
    {
      summary: 'Withdraws a request, for its author or the operator',
      access: 'user',
    },
    ({village: {slug}, caller, params: {id}}) =>
      writeVillage(db, slug, async trx => {
        await requireRequest(trx, slug, caller, id);
        await trx
          .deleteFrom('publisherRequests')
          .where('id', '=', id)
          .execute();
      }),
  );
}
