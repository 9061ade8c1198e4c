import {operatorIdsOf} from '../accounts/roles';
import type {Context} from '../context';
import {wholePage} from '../db/paging';
import type {Db} from '../db/tables';
import {now} from '../db/values';
import type {Api} from '../http/api';
import {conflict, found} from '../http/refusals';

async function requireUser(db: Db, id: string): Promise<void> {
  found(
    await db
      .selectFrom('users')
      .select('id')
      .where('id', '=', id)
      .executeTakeFirst(),
  );
}

export function blockRoutes(api: Api, {db}: Context): void {
  api.route(
    'GET /me/blocks',
    {summary: 'Lists the people that one has blocked', access: 'user'},
    async ({caller}) =>
      wholePage(
        await db
          .selectFrom('blocks')
          .innerJoin('users', 'users.id', 'blocks.userId')
          .select(['users.id', 'displayName', 'blocks.createdAt as since'])
          .where('blockerId', '=', caller.id)
          .orderBy('since', 'desc')
          .execute(),
      ),
  );

  api.route(
    'PUT /me/blocks/:userId',
    {summary: 'Blocks a person, in every village', access: 'user'},
    async ({caller, params: {userId}}) => {
      if (userId === caller.id) {
        throw conflict('own_account', {
          fr: 'Vous ne pouvez pas vous bloquer vous-même.',
          en: 'You cannot block yourself.',
        });
      }
      await requireUser(db, userId);
      await db
        .insertInto('blocks')
        .values({blockerId: caller.id, userId, createdAt: now()})
        .onConflict(clash => clash.doNothing())
        .execute();
    },
  );

  api.route(
    'DELETE /me/blocks/:userId',
    {summary: 'Unblocks a person', access: 'user'},
    async ({caller, params: {userId}}) => {
      await db
        .deleteFrom('blocks')
        .where(eb => eb.and({blockerId: caller.id, userId}))
        .execute();
    },
  );
}

export function barRoutes(api: Api, {db}: Context): void {
  api.route(
    'GET /villages/:slug/bars',
    {summary: 'Lists the accounts barred from posting', access: 'operator'},
    async ({village}) =>
      wholePage(
        await db
          .selectFrom('bars')
          .innerJoin('users', 'users.id', 'bars.userId')
          .select(['users.id', 'displayName', 'bars.createdAt as since'])
          .where('village', '=', village.slug)
          .orderBy('since', 'desc')
          .execute(),
      ),
  );

  api.route(
    'PUT /villages/:slug/bars/:userId',
    {summary: 'Bars an account from posting here', access: 'operator'},
    async ({params: {slug, userId}}) => {
      if ((await operatorIdsOf(db, slug)).includes(userId)) {
        throw conflict('is_operator', {
          fr: 'Un gestionnaire du village ne peut pas être suspendu.',
          en: 'An operator of the village cannot be barred.',
        });
      }
      await requireUser(db, userId);
      await db
        .insertInto('bars')
        .values({village: slug, userId, createdAt: now()})
        .onConflict(clash => clash.doNothing())
        .execute();
    },
  );

  api.route(
    'DELETE /villages/:slug/bars/:userId',
    {summary: 'Lets a barred account post again', access: 'operator'},
    async ({params: {slug, userId}}) => {
      await db
        .deleteFrom('bars')
        .where(eb => eb.and({village: slug, userId}))
        .execute();
    },
  );
}
