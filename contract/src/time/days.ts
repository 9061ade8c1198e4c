import type {Day} from '../api';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The day's midnight read as UTC, for arithmetic that no time zone disturbs. */
export function dayToMs(day: Day): number {
  return Date.parse(`${day}T00:00:00Z`);
}

export function msToDay(ms: number): Day {
  return new Date(ms).toISOString().slice(0, 10);
}

/** A day that exists, from 1900 to 2999. */
export function isDay(text: string): boolean {
  const ms = /^(?:19|2\d)\d\d-\d\d-\d\d$/.test(text) ? dayToMs(text) : NaN;
  return !Number.isNaN(ms) && msToDay(ms) === text;
}

export function shiftDay(day: Day, days: number): Day {
  return msToDay(dayToMs(day) + days * DAY_MS);
}

export function daysBetween(from: Day, to: Day): number {
  return (dayToMs(to) - dayToMs(from)) / DAY_MS;
}

/** Monday is 0 and Sunday is 6. */
export function weekdayOf(day: Day): number {
  return (new Date(dayToMs(day)).getUTCDay() + 6) % 7;
}

/** `HH:MM` as minutes since midnight. */
export function timeToMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function minutesToTime(minutes: number): string {
  return new Date(minutes * MINUTE_MS).toISOString().slice(11, 16);
}
