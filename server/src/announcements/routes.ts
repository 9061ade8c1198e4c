import {announcementSchema} from '@village/contract/announcements/schemas';
import {publicationQuerySchema} from '@village/contract/publications/schemas';
import {changesOf} from '@village/contract/validation/fields';

import type {Context} from '../context';
import {mapPage} from '../db/paging';
import type {Api} from '../http/api';
import {managedPage, requireVisible} from '../publications/store';
import {writerOf} from '../publications/writer';
import {erase, ownPublication, publish, revise} from '../publications/writing';
import {latestAnnouncements, toAnnouncement} from './store';

const type = 'announcement';

export function announcementRoutes(api: Api, {db}: Context): void {
  const write = writerOf(db, type);

  api.route(
    'GET /villages/:slug/announcements',
    {
      summary: 'Lists the announcements, latest first',
      access: 'anyone',
      sharedBy: 'everyone',
      query: publicationQuerySchema,
    },
    ({village, query}) => latestAnnouncements(db, village.slug, query),
  );

  api.route(
    'GET /villages/:slug/announcements/:id',
    {summary: 'Gives an announcement', access: 'anyone', sharedBy: 'guests'},
    async ({village, params: {id}, caller}) =>
      toAnnouncement(
        await requireVisible(db, {type, village: village.slug, id}, caller),
      ),
  );

  api.route(
    'GET /villages/:slug/managed-announcements',
    {
      summary: 'Lists the announcements that the caller may edit',
      access: 'publisher',
      query: publicationQuerySchema,
    },
    async ({village, caller, query}) =>
      mapPage(
        await managedPage(db, {type, village: village.slug}, caller, query),
        toAnnouncement,
      ),
  );

  api.route(
    'POST /villages/:slug/announcements',
    {
      summary: 'Posts an announcement, which is kept even when no push is left',
      access: 'publisher',
      body: announcementSchema,
    },
    call =>
      write(call, async writing =>
        toAnnouncement(
          await publish(writing, {...call.body, text: call.body.body}),
        ),
      ),
  );

  api.route(
    'PATCH /villages/:slug/announcements/:id',
    {
      summary: 'Edits an announcement',
      access: 'publisher',
      body: changesOf(announcementSchema),
    },
    call =>
      write(call, async writing => {
        const stored = await ownPublication(writing, call.params.id);
        const {
          title = stored.title,
          body: text = stored.text,
          push,
        } = call.body;
        return toAnnouncement(
          await revise(writing, stored, {title, text, push}),
        );
      }),
  );

  api.route(
    'DELETE /villages/:slug/announcements/:id',
    {summary: 'Deletes an announcement', access: 'publisher'},
    call =>
      write(call, async writing =>
        erase(writing.trx, await ownPublication(writing, call.params.id)),
      ),
  );
}
