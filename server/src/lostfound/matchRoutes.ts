import type {LostFound} from '@village/contract/lostfound/report';

import type {Context} from '../context';
import {wholePage} from '../db/paging';
import {transact} from '../db/write';
import type {Api} from '../http/api';
import {found} from '../http/refusals';
import {presentPost} from '../posts/present';
import {isCurrent, requireOwnPost} from '../posts/store';
import type {ReportRow} from '../posts/tables';
import {matchesOf} from './matches';
import {reportKind} from './reportKind';
import {reportKey} from './rows';

export function matchRoutes(api: Api, {db, secret}: Context): void {
  api.route(
    'GET /villages/:slug/lostfound/:id/matches',
    {
      summary: 'Suggests counterparts of one’s own report, best first',
      access: 'user',
    },
    async ({village, neighbours, params, caller}) => {
      const own = await requireOwnPost<ReportRow>(
        db,
        reportKey(params),
        caller,
      );
      const matches = isCurrent(own)
        ? await matchesOf(db, own, village, await neighbours())
        : [];
      return wholePage(
        matches.map(({report, ...why}) => ({
          ...(presentPost(secret, reportKind, report) as LostFound),
          ...why,
        })),
      );
    },
  );

  api.route(
    'DELETE /villages/:slug/lostfound/:id/matches/:otherId',
    {summary: 'Dismisses a suggestion for good', access: 'user'},
    ({params, caller}) =>
      transact(db, async trx => {
        const own = await requireOwnPost(trx, reportKey(params), caller);
        const other = await trx
          .selectFrom('posts')
          .select('id')
          .where('id', '=', params.otherId)
          .executeTakeFirst();
        await trx
          .insertInto('dismissedMatches')
          .values({reportId: own.id, otherId: found(other).id})
          .onConflict(clash => clash.doNothing())
          .execute();
      }),
  );
}
