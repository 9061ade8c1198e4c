import type {Day, Instant} from '@village/contract/api';
import {instantAt, wallTime, type Clock} from '@village/contract/time/clock';
import {isDay} from '@village/contract/time/days';

export interface InstantParts {
  day: Day | null;
  minutes: number | null;
}

/** A day without its time stays a bare day, which the schema refuses: no time is guessed. */
export function joinInstant(clock: Clock, {day, minutes}: InstantParts) {
  return day && isDay(day) && minutes !== null
    ? instantAt(clock, day, minutes)
    : day;
}

export function splitInstant(
  clock: Clock,
  value: Instant | null,
): InstantParts {
  return value?.includes('T')
    ? wallTime(clock, value)
    : {day: value || null, minutes: null};
}
