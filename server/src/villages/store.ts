import {roundedKm} from '@village/contract/villages/distance';
import {foldName} from '@village/contract/villages/names';
import type {
  NewVillage,
  Village,
  VillageSummary,
} from '@village/contract/villages/village';

import type {Context} from '../context';
import type {Db, Trx} from '../db/tables';
import {now} from '../db/values';
import {conflict, invalid, notFound, type Refusal} from '../http/refusals';
import {clockOf, isTimezone, usualTimezone} from './clocks';
import type {VillageRecord} from './lookup';
import type {VillageRow} from './tables';

export function unknownVillage(slug: string): Refusal {
  return notFound({
    fr: `Aucun village ne s’appelle « ${slug} ».`,
    en: `There is no village "${slug}".`,
  });
}

export async function requireVillage(
  {villages}: Context,
  slug: string,
): Promise<VillageRecord> {
  const village = await villages.find(slug);
  if (!village) {
    throw unknownVillage(slug);
  }
  return village;
}

export async function hasVillages(db: Db): Promise<boolean> {
  return (
    (await db
      .selectFrom('villages')
      .select('slug')
      .limit(1)
      .executeTakeFirst()) !== undefined
  );
}

/** By part of the name or the start of the postcode. */
export function villagesMatching(db: Db, typed = '') {
  // Folding leaves letters, digits and spaces only, so no wildcard gets through.
  const wanted = foldName(typed);
  return db
    .selectFrom('villages')
    .selectAll()
    .where(eb =>
      eb('foldedName', 'like', `%${wanted}%`).or(
        'postcode',
        'like',
        `${wanted}%`,
      ),
    );
}

export async function createVillage(
  trx: Trx,
  village: NewVillage,
): Promise<void> {
  const timezone = village.timezone ?? usualTimezone(village.insee);
  if (!isTimezone(timezone)) {
    throw invalid('timezone', {
      fr: 'Ce fuseau horaire est inconnu. Exemple : Europe/Paris.',
      en: 'This time zone is unknown. Example: Europe/Paris.',
    });
  }
  const created = await trx
    .insertInto('villages')
    .values({
      ...village,
      timezone,
      foldedName: foldName(village.name),
      // Not zero: a server may have cached a village of this slug that a restore removed.
      revision: Date.now(),
      welcome: '',
      townHallAddress: '',
      createdAt: now(),
    })
    .onConflict(clash => clash.doNothing())
    .returning('slug')
    .executeTakeFirst();
  if (!created) {
    const text = {
      fr: `Le village « ${village.slug} » existe déjà.`,
      en: `The village "${village.slug}" already exists.`,
    };
    throw conflict('village_exists', text, 'slug');
  }
}

export function toSummary({
  slug,
  name,
  insee,
  postcode,
  lat,
  lng,
  pictureUrl,
}: VillageRow): VillageSummary {
  return {slug, name, insee, postcode, lat, lng, pictureUrl};
}

export function toVillage(
  row: VillageRow,
  neighbours: VillageRecord[],
): Village {
  return {
    ...toSummary(row),
    timezone: row.timezone,
    clock: clockOf(row.timezone),
    welcome: row.welcome,
    townHallAddress: row.townHallAddress,
    townHallPhone: row.townHallPhone,
    townHallEmail: row.townHallEmail,
    townHallWebsite: row.townHallWebsite,
    townHallHours: row.townHallHours,
    neighbours: neighbours.map(other => ({
      ...toSummary(other),
      clock: other.clock,
      distanceKm: roundedKm(row, other),
    })),
  };
}
