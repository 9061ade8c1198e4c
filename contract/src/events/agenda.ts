import type {Day, Instant} from '../api';
import {instantAt, today, wallTime, type Clock} from '../time/clock';
import {HOUR_MS, daysBetween, shiftDay} from '../time/days';
import type {EventFields, VillageEvent} from './event';

type Dates = Pick<EventFields, 'startAt' | 'endAt'>;

const SHORTEST_OPEN_END_MS = 3 * HOUR_MS;

/** With no end, an event lasts until midnight, and at least three hours. */
export function overAtOf(clock: Clock, {startAt, endAt}: Dates): Instant {
  const midnight = Date.parse(
    instantAt(clock, shiftDay(today(clock, startAt), 1)),
  );
  return (
    endAt ??
    new Date(
      Math.max(midnight, Date.parse(startAt) + SHORTEST_OPEN_END_MS),
    ).toISOString()
  );
}

export function isOver(
  {overAt}: Pick<VillageEvent, 'overAt'>,
  now: number,
): boolean {
  return Date.parse(overAt) <= now;
}

/** The day under which an event is listed: today, for one that began earlier and goes on. */
export function listedDay(
  clock: Clock,
  event: Pick<VillageEvent, 'startAt' | 'overAt'>,
  now: number,
): Day {
  return today(
    clock,
    isOver(event, now)
      ? event.startAt
      : Math.max(now, Date.parse(event.startAt)),
  );
}

/** The end of an event moved to a new start: as long after it, by the village's clocks. */
export function movedEnd(
  clock: Clock,
  {startAt, endAt}: Dates,
  newStart: Instant,
): Instant | null {
  if (!endAt) {
    return null;
  }
  const [start, end, moved] = [
    wallTime(clock, startAt),
    wallTime(clock, endAt),
    wallTime(clock, newStart),
  ];
  const day = shiftDay(moved.day, daysBetween(start.day, end.day));
  return instantAt(clock, day, moved.minutes + end.minutes - start.minutes);
}
