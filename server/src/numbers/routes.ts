import {missingNationalNumbers} from '@village/contract/numbers/national';
import {
  numberOrderSchema,
  numberSchema,
} from '@village/contract/numbers/schemas';
import {changesOf} from '@village/contract/validation/fields';

import type {Context} from '../context';
import {wholePage} from '../db/paging';
import {writeVillage} from '../db/write';
import type {Api} from '../http/api';
import {validated} from '../http/refusals';
import {addNumber, numbersOf, requireNumber} from './store';

export function numberRoutes(api: Api, {db}: Context): void {
  api.route(
    'GET /villages/:slug/numbers',
    {
      summary: 'Lists the important numbers by group, in one page',
      access: 'anyone',
      sharedBy: 'everyone',
    },
    async ({village}) => wholePage(await numbersOf(db, village.slug)),
  );

  api.route(
    'GET /villages/:slug/numbers/:id',
    {
      summary: 'Gives an important number',
      access: 'anyone',
      sharedBy: 'everyone',
    },
    ({village, params}) => requireNumber(db, village.slug, params.id),
  );

  api.route(
    'POST /villages/:slug/numbers',
    {
      summary: 'Adds an important number',
      access: 'operator',
      body: numberSchema,
    },
    ({village: {slug}, body}) =>
      writeVillage(db, slug, trx => addNumber(trx, slug, body)),
  );

  api.route(
    'POST /villages/:slug/national-numbers',
    {
      summary: 'Adds the national emergency numbers that the list lacks',
      access: 'operator',
    },
    ({village: {slug}}) =>
      writeVillage(db, slug, async trx => {
        for (const number of missingNationalNumbers(
          await numbersOf(trx, slug),
        )) {
          await addNumber(trx, slug, {
            ...number,
            validFrom: null,
            validTo: null,
          });
        }
        return wholePage(await numbersOf(trx, slug));
      }),
  );

  api.route(
    'PATCH /villages/:slug/numbers/:id',
    {
      summary: 'Edits an important number',
      access: 'operator',
      body: changesOf(numberSchema),
    },
    ({village: {slug}, params: {id}, body}) =>
      writeVillage(db, slug, async trx => {
        const number = await requireNumber(trx, slug, id);
        const edited = validated(numberSchema, {...number, ...body});
        await trx
          .updateTable('numbers')
          .set(edited)
          .where('id', '=', id)
          .execute();
        return {...number, ...edited};
      }),
  );

  api.route(
    'PUT /villages/:slug/number-order',
    {
      summary: 'Puts these numbers in this order',
      access: 'operator',
      body: numberOrderSchema,
    },
    ({village: {slug}, body}) =>
      writeVillage(db, slug, async trx => {
        for (const [order, id] of body.ids.entries()) {
          await trx
            .updateTable('numbers')
            .set({order})
            .where('village', '=', slug)
            .where('id', '=', id)
            .execute();
        }
      }),
  );

  api.route(
    'DELETE /villages/:slug/numbers/:id',
    {summary: 'Deletes an important number', access: 'operator'},
    ({village: {slug}, params: {id}}) =>
      writeVillage(db, slug, async trx => {
        await requireNumber(trx, slug, id);
        await trx.deleteFrom('numbers').where('id', '=', id).execute();
      }),
  );
}
