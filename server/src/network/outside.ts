import {
  MAX_OUTSIDE_VILLAGES,
  type OutsideVillage,
} from '@village/contract/network/network';
import {outsideVillageSchema} from '@village/contract/network/schemas';
import {roundedKm, type Position} from '@village/contract/villages/distance';

import type {Context} from '../context';
import type {Db} from '../db/tables';
import {newId, now} from '../db/values';
import {writeVillage} from '../db/write';
import type {Api} from '../http/api';
import {conflict, found} from '../http/refusals';
import type {VillageRow} from '../villages/tables';
import type {OutsideVillageRow} from './tables';

function toOutsideVillage(
  from: Position,
  {createdAt, ...row}: OutsideVillageRow,
): OutsideVillage {
  return {...row, distanceKm: roundedKm(from, row)};
}

/** Nearest first. */
export async function outsideVillagesOf(
  db: Db,
  village: VillageRow,
): Promise<OutsideVillage[]> {
  const rows = await db
    .selectFrom('outsideVillages')
    .selectAll()
    .where('village', '=', village.slug)
    .orderBy('id')
    .execute();
  return rows
    .map(row => toOutsideVillage(village, row))
    .sort((a, b) => a.distanceKm - b.distanceKm);
}

export function outsideRoutes(api: Api, {db}: Context): void {
  api.route(
    'POST /villages/:slug/outside-villages',
    {
      summary: 'Lists a village whose app is hosted elsewhere',
      access: 'operator',
      body: outsideVillageSchema,
    },
    ({village, body}) =>
      writeVillage(db, village.slug, async trx => {
        if (
          (await outsideVillagesOf(trx, village)).length >= MAX_OUTSIDE_VILLAGES
        ) {
          throw conflict('too_many_outside_villages', {
            fr: `Vous pouvez en indiquer ${MAX_OUTSIDE_VILLAGES} au plus.`,
            en: `You can list ${MAX_OUTSIDE_VILLAGES} at most.`,
          });
        }
        const row = {
          ...body,
          id: newId(),
          village: village.slug,
          createdAt: now(),
        };
        await trx.insertInto('outsideVillages').values(row).execute();
        return toOutsideVillage(village, row);
      }),
  );

  api.route(
    'PUT /villages/:slug/outside-villages/:id',
    {
      summary: 'Edits a village hosted elsewhere',
      access: 'operator',
      body: outsideVillageSchema,
    },
    ({village, params, body}) =>
      writeVillage(db, village.slug, async trx => {
        const row = await trx
          .updateTable('outsideVillages')
          .set(body)
          .where('village', '=', village.slug)
          .where('id', '=', params.id)
          .returningAll()
          .executeTakeFirst();
        return toOutsideVillage(village, found(row));
      }),
  );

  api.route(
    'DELETE /villages/:slug/outside-villages/:id',
    {
      summary: 'Takes a village hosted elsewhere off the list',
      access: 'operator',
    },
    ({village: {slug}, params}) =>
      writeVillage(db, slug, async trx => {
        found(
          await trx
            .deleteFrom('outsideVillages')
            .where('village', '=', slug)
            .where('id', '=', params.id)
            .returning('id')
            .executeTakeFirst(),
        );
      }),
  );
}
