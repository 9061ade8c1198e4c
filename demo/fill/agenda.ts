import {instantAt, today, type Clock} from '@village/contract/time/clock';
import {shiftDay, timeToMinutes, weekdayOf} from '@village/contract/time/days';

import type {Stage} from '../Stage';
import {ANNOUNCEMENTS} from '../data/announcements';
import {EVENTS, type When} from '../data/events';
import {WEEKDAYS} from '../data/listing';

function datesOf(clock: Clock, {week, day, from, to}: When) {
  const first = shiftDay(today(clock), 1 + 7 * week);
  const date = shiftDay(first, (WEEKDAYS[day] - weekdayOf(first) + 7) % 7);
  const at = (time: string) => instantAt(clock, date, timeToMinutes(time));
  return {startAt: at(from), endAt: to ? at(to) : null};
}

export async function addEvents(stage: Stage) {
  const {clock} = await stage.townHall().call('GET /villages/:slug');
  for (const {village, entry, when, drawing, ...fields} of EVENTS) {
    const townHall = stage.townHall(village);
    await townHall.call('POST /villages/:slug/events', {
      ...fields,
      ...datesOf(clock, when),
      entryId: entry ? stage.idOf(entry) : null,
      imageUrl: drawing ? await townHall.upload(drawing) : null,
    });
  }
}

export async function addAnnouncements(stage: Stage) {
  for (const {village, entry, ...fields} of ANNOUNCEMENTS) {
    await stage.townHall(village).call('POST /villages/:slug/announcements', {
      ...fields,
      entryId: entry ? stage.idOf(entry) : null,
    });
  }
}
