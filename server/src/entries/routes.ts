import {
  entryChangesSchema,
  entryQuerySchema,
  entrySchema,
} from '@village/contract/directory/schemas';
import {orderEntries} from '@village/contract/search/entrySearch';

import {publishesFor} from '../accounts/caller';
import type {Context} from '../context';
import {wholePage} from '../db/paging';
import {writeVillage} from '../db/write';
import type {Api} from '../http/api';
import {notFound} from '../http/refusals';
import {excludedIds} from '../network/excluded';
import {
  deleteEntry,
  restorableSince,
  restorableUntil,
  restoreEntry,
} from './bin';
import {Directories} from './directories';
import {createEntry, editEntry} from './editing';
import {toEntry} from './rows';
import {requireEntry} from './store';

export function entryRoutes(api: Api, {db}: Context): void {
  const directories = new Directories(db);

  api.route(
    'GET /villages/:slug/entries',
    {
      summary: 'Lists or searches the directory, in one page',
      access: 'anyone',
      sharedBy: 'everyone',
      query: entryQuerySchema,
    },
    async ({village, villagesIn, query}) => {
      const villages = await villagesIn(query.scope);
      const matches = await directories.search(villages, query);
      const exclusions =
        query.scope === 'nearby'
          ? await excludedIds(db, village.slug).execute()
          : [];
      const excluded = new Set(exclusions.map(({itemId}) => itemId));
      return directories.pageOf(
        villages,
        matches.filter(entry => !excluded.has(entry.id)),
      );
    },
  );

  api.route(
    'GET /villages/:slug/entries/:id',
    {
      summary: 'Gives an entry; an inactive one to its managers only',
      access: 'anyone',
      sharedBy: 'guests',
    },
    async ({village, params, caller}) => {
      const entry = await requireEntry(db, village.slug, params.id);
      if (!entry.active && !publishesFor(caller, entry.id)) {
        throw notFound();
      }
      return entry;
    },
  );

  api.route(
    'GET /villages/:slug/managed-entries',
    {
      summary: 'Lists every entry, with those inactive or still restorable',
      access: 'operator',
      sharedBy: 'admitted',
    },
    async ({village, staleAt}) => {
      const rows = await db
        .selectFrom('entries')
        .selectAll()
        .where('village', '=', village.slug)
        .where(eb =>
          eb('deletedAt', 'is', null).or('deletedAt', '>=', restorableSince()),
        )
        .orderBy('id')
        .execute();
      rows.forEach(({deletedAt}) =>
        staleAt(deletedAt && restorableUntil(deletedAt)),
      );
      const managed = rows.map(({deletedAt, ...row}) => ({
        ...toEntry({...row, deletedAt}),
        logoUrl: deletedAt ? null : row.logoUrl,
        deletedAt,
      }));
      return wholePage(orderEntries(managed));
    },
  );

  api.route(
    'POST /villages/:slug/entries',
    {summary: 'Adds an entry', access: 'operator', body: entrySchema},
    ({village: {slug}, caller, body}) =>
      writeVillage(db, slug, trx => createEntry(trx, slug, caller, body)),
  );

  api.route(
    'PATCH /villages/:slug/entries/:id',
    {
      summary: 'Edits an entry; a publisher, only their own',
      access: 'publisher',
      body: entryChangesSchema,
    },
    ({village: {slug}, params: {id}, caller, body}) =>
      writeVillage(db, slug, trx =>
        editEntry(trx, {village: slug, id}, caller, body),
      ),
  );

  api.route(
    'DELETE /villages/:slug/entries/:id',
    {
      summary: 'Deletes an entry, which can be restored for 30 days',
      access: 'operator',
    },
    ({village: {slug}, params}) =>
      writeVillage(db, slug, trx => deleteEntry(trx, slug, params.id)),
  );

  api.route(
    'POST /villages/:slug/entries/:id/restore',
    {
      summary: 'Restores a deleted entry, whole',
      access: 'operator',
      status: 200,
    },
    ({village: {slug}, params}) =>
      writeVillage(db, slug, trx => restoreEntry(trx, slug, params.id)),
  );
}
