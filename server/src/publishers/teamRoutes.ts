import {
  invitationTokenSchema,
  teamQuerySchema,
} from '@village/contract/publishers/schemas';

import {mustPublishFor, type Caller} from '../accounts/caller';
import type {Context} from '../context';
import type {Db} from '../db/tables';
import {writeVillage} from '../db/write';
import {requireEntry} from '../entries/store';
import type {Api} from '../http/api';
import {forbidden, found} from '../http/refusals';
import {followerCount} from '../notifications/followers';
import {
  acceptOffer,
  invite,
  offerOf,
  pendingInvitations,
  voidInvitationsBy,
} from './invitations';
import {membersOf, removeMember, type TeamKey} from './members';

async function ownTeam(
  db: Db,
  village: string,
  caller: Caller,
  entryId: string | null = null,
): Promise<TeamKey> {
  mustPublishFor(caller, entryId);
  if (entryId) {
    await requireEntry(db, village, entryId);
  }
  return {village, entryId};
}

export function teamRoutes(api: Api, {db}: Context): void {
  api.route(
    'GET /villages/:slug/team',
    {
      summary:
        'Gives an entry’s publishers and number of followers, or the operators',
      access: 'publisher',
      query: teamQuerySchema,
    },
    async ({village: {slug}, caller, query: {entryId}}) => {
      const team = await ownTeam(db, slug, caller, entryId);
      return {
        members: await membersOf(db, team),
        invitations: await pendingInvitations(db, team),
        followers: entryId
          ? await followerCount(db, {village: slug, id: entryId})
          : null,
      };
    },
  );

  api.route(
    'DELETE /villages/:slug/team/:userId',
    {
      summary: 'Steps down; the operator can also remove anyone',
      access: 'publisher',
      query: teamQuerySchema,
    },
    ({village: {slug}, caller, params: {userId}, query}) =>
      writeVillage(db, slug, async trx => {
        const team = await ownTeam(trx, slug, caller, query.entryId);
        if (userId !== caller.id) {
          if (!caller.isOperator) {
            throw forbidden({
              fr: 'Seule la mairie peut retirer quelqu’un.',
              en: 'Only the town hall can remove someone.',
            });
          }
          await voidInvitationsBy(trx, team, userId);
        }
        await removeMember(trx, team, userId);
      }),
  );

  api.route(
    'POST /villages/:slug/invitations',
    {
      summary:
        'Makes a single-use link to join an entry’s publishers, or the operators',
      access: 'publisher',
      body: teamQuerySchema,
    },
    ({village: {slug}, caller, body}) =>
      writeVillage(db, slug, async trx =>
        invite(trx, await ownTeam(trx, slug, caller, body.entryId), caller.id),
      ),
  );

  api.route(
    'DELETE /villages/:slug/invitations/:id',
    {summary: 'Cancels an invitation', access: 'publisher'},
    ({village: {slug}, caller, params: {id}}) =>
      writeVillage(db, slug, async trx => {
        const cancelled = await trx
          .deleteFrom('invitations')
          .where('village', '=', slug)
          .where('id', '=', id)
          .returning('entryId')
          .executeTakeFirst();
        mustPublishFor(caller, found(cancelled).entryId);
      }),
  );

  api.route(
    'GET /villages/:slug/offer',
    {
      summary: 'Tells what an invitation’s link offers',
      access: 'anyone',
      query: invitationTokenSchema,
    },
    ({village, query}) => offerOf(db, village, query.token),
  );

  api.route(
    'POST /villages/:slug/offer/acceptance',
    {
      summary: 'Accepts an invitation',
      access: 'user',
      body: invitationTokenSchema,
      status: 200,
    },
    ({village, caller, body}) =>
      writeVillage(db, village.slug, trx =>
        acceptOffer(trx, village, body.token, caller.id),
      ),
  );
}
