import {sightingSchema} from '@village/contract/lostfound/schemas';
import type {Sighting} from '@village/contract/lostfound/sighting';
import {pageQuery} from '@village/contract/validation/fields';

import type {Context} from '../context';
import {mapPage, pageOf} from '../db/paging';
import {writeVillage} from '../db/write';
import type {Api} from '../http/api';
import {found} from '../http/refusals';
import {signPhotoUrl} from '../photos/links';
import {requireOwnPost, requireVisiblePost} from '../posts/store';
import type {ReportRow} from '../posts/tables';
import {addSighting} from './addSighting';
import {reportKey} from './rows';
import {removeSightings} from './sightingStore';
import type {SightingRow} from './tables';

export function sightingRoutes(api: Api, {db, secret}: Context): void {
  const toSighting = (row: SightingRow, authorName: string): Sighting => ({
    id: row.id,
    village: row.village,
    reportId: row.reportId,
    authorId: row.authorId,
    authorName,
    seenAt: row.seenAt,
    place: row.place,
    note: row.note,
    photoUrl: row.photoUrl && signPhotoUrl(secret, row.photoUrl),
    createdAt: row.createdAt,
  });

  api.route(
    'GET /villages/:slug/lostfound/:id/sightings',
    {
      summary: 'Lists the sightings of one’s own report, latest first',
      access: 'user',
      query: pageQuery,
    },
    async ({params, caller, query: {cursor}}) => {
      const report = await requireOwnPost(db, reportKey(params), caller);
      const sightings = db
        .selectFrom('sightings')
        .innerJoin('users', 'users.id', 'sightings.authorId')
        .selectAll('sightings')
        .select('users.displayName')
        .where('sightings.reportId', '=', report.id);
      return mapPage(
        await pageOf(sightings, {
          by: 'sightings.seenAt',
          direction: 'desc',
          cursor,
        }),
        row => toSighting(row, row.displayName),
      );
    },
  );

  api.route(
    'POST /villages/:slug/lostfound/:id/sightings',
    {
      summary: 'Tells the owner of a lost report when and where it was seen',
      access: 'user',
      body: sightingSchema,
    },
    ({params, caller, body}) =>
      writeVillage(db, params.slug, async trx => {
        const key = reportKey(params);
        const report = await requireVisiblePost<ReportRow>(trx, key, caller);
        const row = await addSighting(trx, report, caller, body);
        return toSighting(row, caller.displayName);
      }),
  );

  api.route(
    'DELETE /villages/:slug/lostfound/:id/sightings/:sightingId',
    {summary: 'Removes a sighting from one’s own report', access: 'user'},
    ({params, caller}) =>
      writeVillage(db, params.slug, async trx => {
        const report = await requireOwnPost(trx, reportKey(params), caller);
        const [removed] = await removeSightings(trx, {
          reportId: report.id,
          id: params.sightingId,
        });
        found(removed);
      }),
  );
}
