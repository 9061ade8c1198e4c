import type {Exclusion} from '@village/contract/network/network';
import {exclusionSchema} from '@village/contract/network/schemas';
import {pathOf, type Target} from '@village/contract/notifications/target';

import type {Context} from '../context';
import {wholePage} from '../db/paging';
import {now} from '../db/values';
import {writeVillage} from '../db/write';
import type {Api} from '../http/api';
import {found, invalid} from '../http/refusals';
import {describePath} from '../web/previews';

const MOST_LISTED = 100;

export function exclusionRoutes(api: Api, context: Context): void {
  const {db} = context;

  /** From the item's public preview, so an operator learns nothing private of a neighbour. */
  async function describe(
    village: string,
    target: Target,
  ): Promise<Exclusion | undefined> {
    const {preview} = await describePath(context, pathOf(village, target));
    return preview && {village, target, title: preview.title};
  }

  api.route(
    'GET /villages/:slug/exclusions',
    {
      summary: 'Lists the neighbours’ items kept out of this village’s lists',
      access: 'operator',
    },
    async ({village}) => {
      const rows = await db
        .selectFrom('exclusions')
        .select(['itemVillage', 'target'])
        .where('village', '=', village.slug)
        .orderBy('createdAt', 'desc')
        .limit(MOST_LISTED)
        .execute();
      const described = await Promise.all(
        rows.map(row => describe(row.itemVillage, row.target)),
      );
      return wholePage(described.filter(exclusion => exclusion !== undefined));
    },
  );

  api.route(
    'POST /villages/:slug/exclusions',
    {
      summary: 'Keeps a neighbour’s item out of this village’s lists',
      access: 'operator',
      body: exclusionSchema,
    },
    async ({village: {slug, neighbourSlugs}, body: {village, target}}) => {
      if (!neighbourSlugs.includes(village)) {
        throw invalid('village', {
          fr: 'Ce village n’est pas un voisin.',
          en: 'This village is not a neighbour.',
        });
      }
      const exclusion = found(await describe(village, target));
      const itemId = target.slice(target.indexOf(':') + 1);
      await writeVillage(db, slug, trx =>
        trx
          .insertInto('exclusions')
          .values({
            village: slug,
            itemId,
            target,
            itemVillage: village,
            createdAt: now(),
          })
          .onConflict(clash => clash.doNothing())
          .execute(),
      );
      return exclusion;
    },
  );

  api.route(
    'DELETE /villages/:slug/exclusions/:target',
    {
      summary: 'Lets a neighbour’s item back into this village’s lists',
      access: 'operator',
    },
    async ({village: {slug}, params}) => {
      await writeVillage(db, slug, trx =>
        trx
          .deleteFrom('exclusions')
          .where('village', '=', slug)
          .where('target', '=', params.target as Target)
          .execute(),
      );
    },
  );
}
