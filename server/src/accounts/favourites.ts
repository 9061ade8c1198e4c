import {favouritesSchema} from '@village/contract/accounts/schemas';

import type {Context} from '../context';
import type {Api} from '../http/api';
import {loadUser} from './store';

export function favouriteRoutes(api: Api, {db}: Context): void {
  /** Ids of entries that no longer exist are passed over. */
  async function add(userId: string, entryIds: string[]) {
    if (entryIds.length > 0) {
      await db
        .insertInto('favourites')
        .columns(['userId', 'entryId'])
        .expression(
          db
            .selectFrom('entries')
            .select(eb => [eb.val(userId).as('userId'), 'id'])
            .where('id', 'in', entryIds),
        )
        .onConflict(clash => clash.doNothing())
        .execute();
    }
    return loadUser(db, userId);
  }

  api.route(
    'POST /me/favourites',
    {
      summary: 'Adds a guest’s favourites to the account',
      access: 'user',
      body: favouritesSchema,
      status: 200,
    },
    ({caller, body}) => add(caller.id, body.entryIds),
  );

  api.route(
    'PUT /me/favourites/:id',
    {summary: 'Adds a favourite entry', access: 'user'},
    ({caller, params}) => add(caller.id, [params.id]),
  );

  api.route(
    'DELETE /me/favourites/:id',
    {summary: 'Removes a favourite entry', access: 'user'},
    async ({caller, params}) => {
      await db
        .deleteFrom('favourites')
        .where('userId', '=', caller.id)
        .where('entryId', '=', params.id)
        .execute();
      return loadUser(db, caller.id);
    },
  );
}
