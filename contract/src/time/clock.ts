import type {Day, Instant} from '../api';
import {DAY_MS, MINUTE_MS, dayToMs, msToDay} from './days';

/**
 * A village's UTC offsets, so that a phone needs no time-zone data:
 * `[from (ms since 1970), offset in minutes]`, oldest first.
 */
export type Clock = [from: number, offset: number][];

export interface WallTime {
  day: Day;
  /** Minutes since midnight. */
  minutes: number;
}

type Moment = Instant | Date | number;

function offsetMs(clock: Clock, ms: number): number {
  let offset = clock[0]?.[1] ?? 0;
  for (const [from, minutes] of clock) {
    if (from > ms) {
      break;
    }
    offset = minutes;
  }
  return offset * MINUTE_MS;
}

/** What the village's clocks show at a given moment. */
export function wallTime(clock: Clock, moment: Moment): WallTime {
  const ms = new Date(moment).getTime();
  const local = ms + offsetMs(clock, ms);
  const day = msToDay(local);
  return {day, minutes: Math.floor((local - dayToMs(day)) / MINUTE_MS)};
}

export function today(clock: Clock, now: Moment = Date.now()): Day {
  return wallTime(clock, now).day;
}

/**
 * The instant at which the village's clocks show a given time. A time that is
 * skipped in spring moves an hour on; one repeated in autumn takes the first.
 */
export function instantAt(clock: Clock, day: Day, minutes = 0): Instant {
  const local = dayToMs(day) + minutes * MINUTE_MS;
  const fits = (offset: number) => offsetMs(clock, local - offset) === offset;
  const before = offsetMs(clock, local - DAY_MS);
  const after = offsetMs(clock, local + DAY_MS);
  return new Date(
    local - (!fits(before) && fits(after) ? after : before),
  ).toISOString();
}
