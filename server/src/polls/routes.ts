import {pollSchema, voteSchema} from '@village/contract/polls/schemas';
import {changesOf, pageQuery} from '@village/contract/validation/fields';

import type {Context} from '../context';
import {pageOf} from '../db/paging';
import {writeVillage} from '../db/write';
import type {Api} from '../http/api';
import {withdrawNotifications} from '../notifications/withdraw';
import {castVote, createPoll, editPoll} from './editing';
import {pollDeadlines, pollsFor, presentPolls, requirePoll} from './store';

export function pollRoutes(api: Api, {db}: Context): void {
  api.route(
    'GET /villages/:slug/polls',
    {
      summary: 'Lists the polls, open ones first',
      access: 'anyone',
      sharedBy: 'guests',
      query: pageQuery,
    },
    async ({village: {slug}, caller, query: {cursor}, staleAt}) => {
      (await pollDeadlines(db, slug)).forEach(staleAt);
      const page = await pageOf(pollsFor(db, slug, caller), {
        by: 'closesAt',
        direction: 'desc',
        cursor,
        size: 20,
      });
      return {...page, items: await presentPolls(db, page.items, caller)};
    },
  );

  api.route(
    'GET /villages/:slug/polls/:id',
    {
      summary: 'Gives a poll, with its results after voting or closing',
      access: 'anyone',
      sharedBy: 'guests',
    },
    async ({village, params, caller, staleAt}) => {
      const poll = await requirePoll(db, village.slug, params.id, caller);
      staleAt(poll.closesAt);
      return poll;
    },
  );

  api.route(
    'POST /villages/:slug/polls',
    {summary: 'Creates a poll', access: 'operator', body: pollSchema},
    ({village: {slug}, caller, body}) =>
      writeVillage(db, slug, async trx =>
        requirePoll(
          trx,
          slug,
          await createPoll(trx, slug, caller.id, body),
          caller,
        ),
      ),
  );

  api.route(
    'PATCH /villages/:slug/polls/:id',
    {
      summary: 'Edits a poll; its options, until the first vote',
      access: 'operator',
      body: changesOf(pollSchema),
    },
    ({village: {slug}, params: {id}, caller, body}) =>
      writeVillage(db, slug, async trx => {
        await editPoll(trx, await requirePoll(trx, slug, id, caller), body);
        return requirePoll(trx, slug, id, caller);
      }),
  );

  api.route(
    'DELETE /villages/:slug/polls/:id',
    {summary: 'Deletes a poll and its votes', access: 'operator'},
    ({village: {slug}, params: {id}, caller}) =>
      writeVillage(db, slug, async trx => {
        await requirePoll(trx, slug, id, caller);
        await trx.deleteFrom('polls').where('id', '=', id).execute();
        await withdrawNotifications(trx, `poll:${id}`);
      }),
  );

  api.route(
    'POST /villages/:slug/polls/:id/votes',
    {
      summary: 'Casts the caller’s one, final vote',
      access: 'user',
      body: voteSchema,
    },
    ({village: {slug}, params: {id}, caller, body: {optionId}}) =>
      writeVillage(db, slug, async trx => {
        await castVote(trx, {
          village: slug,
          pollId: id,
          userId: caller.id,
          optionId,
        });
        return requirePoll(trx, slug, id, caller);
      }),
  );
}
