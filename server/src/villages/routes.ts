import {foldName} from '@village/contract/villages/names';
import {
  villageProfileSchema,
  villageQuerySchema,
} from '@village/contract/villages/schemas';

import type {Context} from '../context';
import {mapPage, pageOf} from '../db/paging';
import {writeVillage} from '../db/write';
import {features} from '../features';
import type {Api} from '../http/api';
import {attachPhoto} from '../photos/store';
import {toSummary, toVillage, villagesMatching} from './store';

export function villageRoutes(api: Api, {db}: Context): void {
  api.route(
    'GET /villages',
    {
      summary: 'Lists the villages of this server by name',
      access: 'anyone',
      query: villageQuerySchema,
    },
    async ({query}) => {
      const matching = db
        .selectFrom(
          villagesMatching(db, query.q).select('slug as id').as('matching'),
        )
        .selectAll();
      const page = await pageOf(matching, {
        by: 'foldedName',
        direction: 'asc',
        cursor: query.cursor,
      });
      return mapPage(page, toSummary);
    },
  );

  api.route(
    'GET /villages/:slug',
    {
      summary: 'Gives a village, its clock and its neighbours',
      access: 'anyone',
      sharedBy: 'everyone',
    },
    async ({village, neighbours}) => toVillage(village, await neighbours()),
  );

  api.route(
    'PATCH /villages/:slug',
    {
      summary: 'Edits the village’s own page',
      access: 'operator',
      body: villageProfileSchema,
    },
    async ({village: {slug}, neighbours, body, caller}) => {
      const row = await writeVillage(db, slug, async trx => {
        const holding = {
          village: slug,
          holder: `village:${slug}`,
          by: caller.id,
          field: 'pictureUrl',
        };
        return trx
          .updateTable('villages')
          .set({
            ...body,
            slug,
            foldedName: body.name && foldName(body.name),
            pictureUrl: await attachPhoto(trx, holding, body.pictureUrl),
          })
          .where('slug', '=', slug)
          .returningAll()
          .executeTakeFirstOrThrow();
      });
      return toVillage(row, await neighbours());
    },
  );

  api.route(
    'GET /villages/:slug/queues',
    {
      summary: 'Counts what waits in each of the console’s queues',
      access: 'operator',
    },
    async ({village}) => {
      const queues = features.flatMap(feature =>
        Object.entries(feature.queues ?? {}),
      );
      const counts = queues.map(async ([name, count]) => [
        name,
        await count(db, village.slug),
      ]);
      return Object.fromEntries(await Promise.all(counts));
    },
  );
}
