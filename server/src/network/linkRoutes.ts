import type {LinkStatus, VillageLink} from '@village/contract/network/network';
import {today} from '@village/contract/time/clock';

import {operatorIdsOf} from '../accounts/roles';
import type {Context} from '../context';
import {wholePage} from '../db/paging';
import type {Trx} from '../db/tables';
import {writeVillage} from '../db/write';
import type {Api} from '../http/api';
import {notifyUsers} from '../notifications/notify';
import type {VillageRecord} from '../villages/lookup';
import {requireVillage} from '../villages/store';
import {giveConsent, linkStatuses, withdrawConsent} from './links';
import {place} from './places';

async function tellOperators(
  trx: Trx,
  from: VillageRecord,
  other: string,
  status: LinkStatus,
): Promise<void> {
  const body =
    status === 'linked'
      ? {
          fr: `${from.name} fait désormais partie de vos voisins.`,
          en: `${from.name} is now your neighbour.`,
        }
      : {
          fr: `${from.name} vous propose d’être voisins.`,
          en: `${from.name} invites you to be neighbours.`,
        };
  await notifyUsers(trx, await operatorIdsOf(trx, other), {
    village: other,
    title: {fr: 'Villages voisins', en: 'Neighbouring villages'},
    body,
    target: 'queue:neighbours',
    once: `link ${from.slug} ${other} ${status} ${today(from.clock)}`,
  });
}

export function linkRoutes(api: Api, context: Context): void {
  const {db} = context;

  api.route(
    'GET /villages/:slug/links',
    {
      summary: 'Lists this village’s links and invitations, nearest first',
      access: 'operator',
    },
    async ({village}) => {
      const statuses = [...(await linkStatuses(db, village.slug))].filter(
        ([, status]) => status !== 'none',
      );
      const links = statuses.map(
        async ([slug, status]): Promise<VillageLink> => ({
          ...place(village, await requireVillage(context, slug)),
          status,
        }),
      );
      return wholePage(
        (await Promise.all(links)).sort((a, b) => a.distanceKm - b.distanceKm),
      );
    },
  );

  api.route(
    'PUT /villages/:slug/links/:otherSlug',
    {
      summary: 'Consents to be neighbours: invites, or accepts',
      access: 'operator',
    },
    async ({village, params}) => {
      const other = await requireVillage(context, params.otherSlug);
      return writeVillage(db, [village.slug, other.slug], async trx => {
        const statusNow = async () =>
          (await linkStatuses(trx, village.slug)).get(other.slug) ?? 'none';
        const before = await statusNow();
        await giveConsent(trx, village.slug, other.slug);
        const status = await statusNow();
        if (status !== before) {
          await tellOperators(trx, village, other.slug, status);
        }
        return {...place(village, other), status};
      });
    },
  );

  api.route(
    'DELETE /villages/:slug/links/:otherSlug',
    {
      summary:
        'Withdraws that consent: unlinks, declines, or takes an invitation back',
      access: 'operator',
    },
    async ({village, params}) => {
      const other = await requireVillage(context, params.otherSlug);
      await writeVillage(db, [village.slug, other.slug], trx =>
        withdrawConsent(trx, village.slug, other.slug),
      );
    },
  );
}
