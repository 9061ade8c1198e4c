import type {Report} from '@village/contract/moderation/report';
import {
  decisionSchema,
  reportSchema,
} from '@village/contract/moderation/schemas';
import {pageQuery} from '@village/contract/validation/fields';

import type {Context} from '../context';
import {pageOf} from '../db/paging';
import type {Db} from '../db/tables';
import {writeVillage} from '../db/write';
import type {Api} from '../http/api';
import {found} from '../http/refusals';
import {findSubject} from './findSubject';
import {decide} from './hiding';
import {fileReport} from './reporting';
import {waitingReports, withItems} from './review';
import type {ReportRow} from './tables';

type Address = {slug: string; id: string};

function toReport({overruled, resolved, ...report}: ReportRow): Report {
  return {...report, resolved: resolved === 1};
}

async function requireReport(db: Db, {slug, id}: Address): Promise<ReportRow> {
  return found(
    await db
      .selectFrom('reports')
      .selectAll()
      .where(eb => eb.and({village: slug, id}))
      .executeTakeFirst(),
  );
}

export function reportRoutes(api: Api, context: Context): void {
  const {db} = context;

  async function queuedReport(address: Address) {
    const report = toReport(await requireReport(db, address));
    return found((await withItems(context, [report]))[0]);
  }

  api.route(
    'POST /villages/:slug/reports',
    {
      summary: 'Reports an item or a received message to its village',
      access: 'user',
      body: reportSchema,
    },
    ({village: {slug}, caller, body}) =>
      writeVillage(db, slug, async trx =>
        toReport(await fileReport(trx, slug, caller.id, body)),
      ),
  );

  api.route(
    'GET /villages/:slug/reports',
    {
      summary: 'Lists the unresolved reports with their items, newest first',
      access: 'operator',
      query: pageQuery,
    },
    async ({village, query: {cursor}}) => {
      const page = await pageOf(waitingReports(db, village.slug).selectAll(), {
        by: 'createdAt',
        direction: 'desc',
        cursor,
      });
      return {
        ...page,
        items: await withItems(context, page.items.map(toReport)),
      };
    },
  );

  api.route(
    'GET /villages/:slug/reports/:id',
    {summary: 'Gives a report with its item', access: 'operator'},
    ({params}) => queuedReport(params),
  );

  api.route(
    'PATCH /villages/:slug/reports/:id',
    {
      summary: 'Resolves every report on that item, and hides or restores it',
      access: 'operator',
      body: decisionSchema,
    },
    async ({params, body}) => {
      await writeVillage(db, params.slug, async trx => {
        const report = await requireReport(trx, params);
        await decide(
          trx,
          found(await findSubject(trx, params.slug, report)),
          body,
        );
      });
      return queuedReport(params);
    },
  );

  api.route(
    'DELETE /villages/:slug/reports/:id',
    {
      summary: 'Discards one report, leaving its item as is',
      access: 'operator',
    },
    async ({params}) => {
      const {id} = await requireReport(db, params);
      await db.deleteFrom('reports').where('id', '=', id).execute();
    },
  );
}
