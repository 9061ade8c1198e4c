import {overAtOf} from '@village/contract/events/agenda';
import type {EventInput} from '@village/contract/events/event';
import {eventQuerySchema, eventSchema} from '@village/contract/events/schemas';
import {publicationQuerySchema} from '@village/contract/publications/schemas';
import {changesOf} from '@village/contract/validation/fields';

import type {Context} from '../context';
import {mapPage} from '../db/paging';
import type {Api} from '../http/api';
import {validated} from '../http/refusals';
import {borrowPhoto} from '../photos/store';
import {
  managedPage,
  requireVisible,
  type StoredPublication,
} from '../publications/store';
import {writerOf} from '../publications/writer';
import {
  erase,
  ownPublication,
  publish,
  revise,
  type Draft,
  type Writing,
} from '../publications/writing';
import {listEvents, toEvent} from './store';

const type = 'event';

function draftOf(
  {village}: Writing,
  {
    description,
    startAt,
    endAt,
    place,
    category,
    imageUrl,
    ...common
  }: EventInput,
): Draft {
  const overAt = overAtOf(village.clock, {startAt, endAt});
  return {
    ...common,
    text: description,
    event: {startAt, endAt, overAt, place, category, imageUrl},
  };
}

export function eventRoutes(api: Api, context: Context): void {
  const {db, secret} = context;
  const write = writerOf(db, type);
  const present = (stored: StoredPublication) => toEvent(secret, stored);

  api.route(
    'GET /villages/:slug/events',
    {
      summary: 'Lists the events to come, or the past ones',
      access: 'anyone',
      sharedBy: 'everyone',
      query: eventQuerySchema,
    },
    call => listEvents(context, call, call.query),
  );

  api.route(
    'GET /villages/:slug/events/:id',
    {summary: 'Gives an event', access: 'anyone', sharedBy: 'guests'},
    async ({village, params: {id}, caller}) =>
      present(
        await requireVisible(db, {type, village: village.slug, id}, caller),
      ),
  );

  api.route(
    'GET /villages/:slug/managed-events',
    {
      summary: 'Lists the events that the caller may edit',
      access: 'publisher',
      query: publicationQuerySchema,
    },
    async ({village, caller, query}) =>
      mapPage(
        await managedPage(db, {type, village: village.slug}, caller, query),
        present,
      ),
  );

  api.route(
    'POST /villages/:slug/events',
    {
      summary: 'Publishes an event; its image may be another event’s',
      access: 'publisher',
      body: eventSchema,
    },
    call =>
      write(call, async writing => {
        const {body, village, caller} = call;
        const imageUrl =
          body.imageUrl &&
          (await borrowPhoto(writing.trx, body.imageUrl, {
            type,
            village: village.slug,
            by: caller.id,
          }));
        return present(
          await publish(writing, draftOf(writing, {...body, imageUrl})),
        );
      }),
  );

  api.route(
    'PATCH /villages/:slug/events/:id',
    {
      summary: 'Edits an event',
      access: 'publisher',
      body: changesOf(eventSchema),
    },
    call =>
      write(call, async writing => {
        const stored = await ownPublication(writing, call.params.id);
        const edited = validated(eventSchema, {
          ...present(stored),
          ...call.body,
        });
        return present(await revise(writing, stored, draftOf(writing, edited)));
      }),
  );

  api.route(
    'DELETE /villages/:slug/events/:id',
    {summary: 'Deletes an event', access: 'publisher'},
    call =>
      write(call, async writing =>
        erase(writing.trx, await ownPublication(writing, call.params.id)),
      ),
  );
}
