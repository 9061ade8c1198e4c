import {
  MAX_NEIGHBOURS,
  type LinkStatus,
} from '@village/contract/network/network';

import type {Db, Trx} from '../db/tables';
import {now} from '../db/values';
import {conflict, invalid} from '../http/refusals';

/** Where this village stands with each one that it has had dealings with. */
export async function linkStatuses(
  db: Db,
  slug: string,
): Promise<Map<string, LinkStatus>> {
  const consents = await db
    .selectFrom('villageLinks')
    .selectAll()
    .where(eb => eb('village', '=', slug).or('other', '=', slug))
    .execute();
  const statuses = new Map<string, LinkStatus>();
  for (const {village, other, declinedAt} of consents) {
    if (village === slug) {
      statuses.set(
        other,
        statuses.has(other) ? 'linked' : declinedAt ? 'declined' : 'sent',
      );
    } else {
      statuses.set(
        village,
        statuses.has(village) ? 'linked' : declinedAt ? 'none' : 'received',
      );
    }
  }
  return statuses;
}

/** Invites the other village, or accepts its invitation. Both villages must be locked. */
export async function giveConsent(
  trx: Trx,
  village: string,
  other: string,
): Promise<void> {
  if (village === other) {
    throw invalid('otherSlug', {
      fr: 'Un village ne peut pas être son propre voisin.',
      en: 'A village cannot be its own neighbour.',
    });
  }
  const others = await trx
    .selectFrom('villageLinks')
    .select('other')
    .where('village', '=', village)
    .where('other', '!=', other)
    .execute();
  if (others.length >= MAX_NEIGHBOURS) {
    throw conflict('too_many_neighbours', {
      fr: `Un village a au plus ${MAX_NEIGHBOURS} voisins, invitations comprises.`,
      en: `A village has at most ${MAX_NEIGHBOURS} neighbours, invitations included.`,
    });
  }
  await trx
    .insertInto('villageLinks')
    .values({village, other, createdAt: now()})
    .onConflict(clash =>
      clash.columns(['village', 'other']).doUpdateSet({declinedAt: null}),
    )
    .execute();
}

/** Unlinks, declines, or takes an invitation back. The other's consent stays theirs to withdraw. */
export async function withdrawConsent(
  trx: Trx,
  village: string,
  other: string,
): Promise<void> {
  await trx
    .deleteFrom('villageLinks')
    .where('village', '=', village)
    .where('other', '=', other)
    .execute();
  await trx
    .updateTable('villageLinks')
    .set({declinedAt: now()})
    .where('village', '=', other)
    .where('other', '=', village)
    .execute();
}
