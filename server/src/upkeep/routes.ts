import {
  correctionQuerySchema,
  correctionSchema,
} from '@village/contract/upkeep/schemas';

import {mustPublishFor} from '../accounts/caller';
import type {Context} from '../context';
import {mapPage, pageOf} from '../db/paging';
import {now} from '../db/values';
import {writeVillage} from '../db/write';
import {requireEntry, updateEntry} from '../entries/store';
import type {Api} from '../http/api';
import {conflict, notFound} from '../http/refusals';
import {acceptCorrection, settleCorrection} from './deciding';
import {toCorrection, waitingCorrections} from './store';
import {suggestCorrection} from './suggesting';

export function upkeepRoutes(api: Api, {db}: Context): void {
  api.route(
    'POST /villages/:slug/entries/:id/confirm-hours',
    {
      summary: 'Records that an entry’s hours are still right',
      access: 'publisher',
      status: 200,
    },
    ({village: {slug}, params: {id}, caller}) =>
      writeVillage(db, slug, async trx => {
        const entry = await requireEntry(trx, slug, id);
        mustPublishFor(caller, id);
        if (entry.hours === null) {
          throw conflict('no_hours', {
            fr: 'Cette fiche n’a pas d’horaires à confirmer.',
            en: 'This entry has no hours to confirm.',
          });
        }
        return updateEntry(trx, id, {hoursConfirmedAt: now()});
      }),
  );

  api.route(
    'POST /villages/:slug/entries/:id/corrections',
    {
      summary: 'Suggests a correction to an entry',
      access: 'user',
      body: correctionSchema,
    },
    ({village: {slug}, params: {id}, caller, body}) =>
      writeVillage(db, slug, async trx => {
        const entry = await requireEntry(trx, slug, id);
        if (!entry.active) {
          throw notFound();
        }
        return suggestCorrection(trx, entry, caller, body);
      }),
  );

  api.route(
    'GET /villages/:slug/corrections',
    {
      summary: 'Lists the corrections that the caller may decide, oldest first',
      access: 'publisher',
      query: correctionQuerySchema,
    },
    async ({village, caller, query: {entryId, cursor}}) => {
      let rows = waitingCorrections(db, village.slug);
      if (!caller.isOperator) {
        rows = rows
          .where('entryId', 'in', caller.entryIds)
          .where('needsOperator', '=', 0);
      }
      if (entryId) {
        rows = rows.where('entryId', '=', entryId);
      }
      return mapPage(
        await pageOf(rows, {
          by: 'corrections.createdAt',
          direction: 'asc',
          cursor,
        }),
        toCorrection,
      );
    },
  );

  api.route(
    'POST /villages/:slug/corrections/:id/accept',
    {
      summary: 'Applies a correction to its entry',
      access: 'publisher',
      status: 200,
    },
    ({village: {slug}, params: {id}, caller}) =>
      writeVillage(db, slug, trx => acceptCorrection(trx, slug, id, caller)),
  );

  api.route(
    'DELETE /villages/:slug/corrections/:id',
    {summary: 'Declines a correction', access: 'publisher'},
    async ({village: {slug}, params: {id}, caller}) => {
      await writeVillage(db, slug, trx =>
        settleCorrection(trx, slug, id, caller),
      );
    },
  );
}
