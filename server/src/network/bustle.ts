import type {Instant} from '@village/contract/api';
import type {Bustle} from '@village/contract/network/network';
import {instantAt, today} from '@village/contract/time/clock';
import {shiftDay} from '@village/contract/time/days';

import type {Db} from '../db/tables';
import {listedEntries} from '../entries/store';
import {upcomingEvents} from '../events/store';
import {currentPosts} from '../posts/store';
import type {VillageRecord} from '../villages/lookup';

export async function bustleOf(
  db: Db,
  {slug, clock}: VillageRecord,
  staleAt: (instant: Instant | null) => void,
): Promise<Bustle> {
  const kinds = await listedEntries(db, slug)
    .select(eb => ['kind', eb.fn.countAll<number>().as('count')])
    .groupBy('kind')
    .execute();
  const events = await upcomingEvents(db, [slug])
    .clearSelect()
    .select('publications.overAt as endsAt')
    .where(
      'publications.startAt',
      '<',
      instantAt(clock, shiftDay(today(clock), 7)),
    )
    .execute();
  const lostAnimals = await currentPosts(db, 'lostfound', [slug])
    .select('expiresAt as endsAt')
    .where('kind', '=', 'lost')
    .where('category', '=', 'animal')
    .execute();
  [...events, ...lostAnimals].forEach(({endsAt}) => staleAt(endsAt));

  const entries = (kind: string) =>
    kinds.find(row => row.kind === kind)?.count ?? 0;
  return {
    merchants: entries('merchant'),
    associations: entries('association'),
    eventsThisWeek: events.length,
    lostAnimals: lostAnimals.length,
  };
}
