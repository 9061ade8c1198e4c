import type {Decision} from '@village/contract/moderation/report';
import {hidingSchema} from '@village/contract/moderation/schemas';
import {pageQuery} from '@village/contract/validation/fields';

import type {Context} from '../context';
import {pageOf} from '../db/paging';
import {writeVillage} from '../db/write';
import type {Api} from '../http/api';
import {found, notFound} from '../http/refusals';
import {findSubject} from './findSubject';
import {decide} from './hiding';
import {withItems} from './review';
import {reportsOn} from './subject';

export function hiddenRoutes(api: Api, context: Context): void {
  const {db} = context;

  function decideOn(
    params: {slug: string; itemType: string; itemId: string},
    decision: Decision,
  ) {
    return writeVillage(db, params.slug, async trx => {
      const subject = found(await findSubject(trx, params.slug, params));
      if (subject.item.recipientId && !subject.item.hidden) {
        // Hiding a message shows it to the operator, which only its recipient may choose.
        found(await reportsOn(trx, subject.key).executeTakeFirst());
      }
      await decide(trx, subject, decision);
    });
  }

  api.route(
    'GET /villages/:slug/hidden-items',
    {
      summary: 'Lists the hidden items, the latest first',
      access: 'operator',
      query: pageQuery,
    },
    async ({village, query: {cursor}}) => {
      const all = db
        .selectFrom('hiddenItems')
        .selectAll()
        .where('village', '=', village.slug);
      const page = await pageOf(all, {
        by: 'createdAt',
        direction: 'desc',
        cursor,
      });
      return {...page, items: await withItems(context, page.items)};
    },
  );

  api.route(
    'GET /villages/:slug/hidden-items/:itemType/:itemId',
    {
      summary:
        'Tells a hidden item’s author, or the operator, why it is hidden',
      access: 'user',
    },
    async ({params, caller}) => {
      const {key, item} = found(await findSubject(db, params.slug, params));
      if (!caller.isOperator && item.ownerId !== caller.id) {
        throw notFound();
      }
      return found(
        await db
          .selectFrom('hiddenItems')
          .select('reason')
          .where(eb => eb.and(key))
          .executeTakeFirst(),
      );
    },
  );

  api.route(
    'PUT /villages/:slug/hidden-items/:itemType/:itemId',
    {
      summary: 'Hides an item, resolves its reports and tells its author why',
      access: 'operator',
      body: hidingSchema,
    },
    ({params, body}) => decideOn(params, {...body, hidden: true}),
  );

  api.route(
    'DELETE /villages/:slug/hidden-items/:itemType/:itemId',
    {
      summary: 'Restores or keeps an item, and resolves its reports',
      access: 'operator',
    },
    ({params}) => decideOn(params, {hidden: false}),
  );
}
