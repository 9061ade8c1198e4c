import {pathOf} from '@village/contract/notifications/target';
import {publicationQuerySchema} from '@village/contract/publications/schemas';
import {DAY_MS} from '@village/contract/time/days';

import type {Context} from '../context';
import {now} from '../db/values';
import {listedEntries} from '../entries/store';
import type {Api} from '../http/api';
import {found} from '../http/refusals';
import {FileReply, fileName} from '../http/replies';
import {
  publicOnes,
  requireVisible,
  targetOf,
  type StoredPublication,
} from '../publications/store';
import type {VillageRecord} from '../villages/lookup';

const PAST_DAYS = 90;
const MOST_EVENTS = 1000;

export function calendarRoutes(
  api: Api,
  {db, settings: {publicUrl}}: Context,
): void {
  /** A feed has a name; a lone event has none, or a calendar app would make a calendar of it. */
  async function calendarOf(
    village: VillageRecord,
    events: StoredPublication[],
    name?: string,
  ): Promise<FileReply> {
    const {default: ical} = await import('ical-generator');
    const calendar = ical({
      name,
      prodId: {
        company: 'Village Information',
        product: 'agenda',
        language: 'FR',
      },
    });
    for (const event of events) {
      calendar.createEvent({
        id: `${event.id}@${village.slug}`,
        stamp: new Date(event.updatedAt),
        start: new Date(event.startAt!),
        end: event.endAt ? new Date(event.endAt) : null,
        summary: event.title,
        description: event.text,
        location: [event.place, village.name].filter(Boolean).join(', '),
        url: publicUrl && publicUrl + pathOf(village.slug, targetOf(event)),
      });
    }
    return new FileReply(
      'text/calendar; charset=utf-8',
      Buffer.from(calendar.toString()),
      fileName(`${village.slug}.ics`),
    );
  }

  api.route(
    'GET /villages/:slug/calendar.ics',
    {
      summary: 'The iCalendar feed of the village, or of one entry',
      access: 'anyone',
      sharedBy: 'everyone',
      query: publicationQuerySchema,
    },
    async ({village, query: {entryId}}) => {
      const owner = entryId
        ? await listedEntries(db, village.slug)
            .select('name')
            .where('id', '=', entryId)
            .executeTakeFirst()
        : village;
      const events = await publicOnes(db, 'event', [village.slug], entryId)
        .where('publications.overAt', '>', now(-PAST_DAYS * DAY_MS))
        .orderBy('publications.startAt')
        .limit(MOST_EVENTS)
        .execute();
      // The library escapes an event's texts, but not the calendar's name.
      return calendarOf(
        village,
        events,
        found(owner).name.replace(/\s+/g, ' '),
      );
    },
  );

  api.route(
    'GET /villages/:slug/events/:id/event.ics',
    {
      summary: 'One event as a calendar file',
      access: 'anyone',
      sharedBy: 'everyone',
    },
    async ({village, params: {id}}) =>
      calendarOf(village, [
        await requireVisible(db, {type: 'event', village: village.slug, id}),
      ]),
  );
}
