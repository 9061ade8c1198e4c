import type {Page} from '@village/contract/api';
import type {EventQuery, VillageEvent} from '@village/contract/events/event';

import type {Context} from '../context';
import {mapPage, pageOf} from '../db/paging';
import type {Secret} from '../db/secret';
import type {Db} from '../db/tables';
import {now} from '../db/values';
import type {VillageCall} from '../http/route';
import {excludedIds} from '../network/excluded';
import {signPhotoUrl} from '../photos/links';
import {
  publicOnes,
  toPublication,
  type StoredPublication,
} from '../publications/store';

export function toEvent(
  secret: Secret,
  stored: StoredPublication,
): VillageEvent {
  const {text, startAt, endAt, overAt, place, category, imageUrl, hidden} =
    stored;
  return {
    ...toPublication(stored),
    description: text,
    startAt: startAt!,
    endAt,
    overAt: overAt!,
    place: place!,
    category: category!,
    imageUrl: imageUrl && hidden ? signPhotoUrl(secret, imageUrl) : imageUrl,
  };
}

export function upcomingEvents(db: Db, villages: string[]) {
  return publicOnes(db, 'event', villages).where(
    'publications.overAt',
    '>',
    now(),
  );
}

/** Those to come, soonest first, or the past ones, latest first. */
export async function listEvents(
  {db, secret}: Context,
  {village, villagesIn, staleAt}: VillageCall,
  {scope, entryId, category, past, cursor}: EventQuery,
  size?: number,
): Promise<Page<VillageEvent>> {
  const slugs = (await villagesIn(scope)).map(({slug}) => slug);
  staleAt(
    (
      await upcomingEvents(db, slugs)
        .orderBy('publications.overAt')
        .limit(1)
        .executeTakeFirst()
    )?.overAt,
  );

  const events = publicOnes(db, 'event', slugs, entryId)
    .where('publications.overAt', past ? '<=' : '>', now())
    .where('publications.id', 'not in', excludedIds(db, village.slug));
  const page = await pageOf(
    category ? events.where('publications.category', '=', category) : events,
    {
      by: 'publications.startAt',
      direction: past ? 'desc' : 'asc',
      cursor,
      size,
    },
  );
  return mapPage(page, stored => toEvent(secret, stored));
}
