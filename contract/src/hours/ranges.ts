import {ensure} from './scanner';
import {DAY_MINUTES, WEEKDAYS, type DateRange} from './schedule';

const MONTH_LENGTHS = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

export const lastDayOf = (month: number) => MONTH_LENGTHS[month - 1] ?? 0;

export const monthOf = (date: number) => Math.floor(date / 100) % 100;

export const coversWholeMonths = ([from, to]: DateRange) =>
  from % 100 === 1 && to % 100 === lastDayOf(monthOf(to));

/** A date as written: a whole month has no day. January is 1. */
export interface WrittenDate {
  year?: number;
  month: number;
  day?: number;
}

export function dateRange(from: WrittenDate, to = from): DateRange {
  const monthDay = ({month, day}: WrittenDate, fallback: number) => {
    ensure(day === undefined || (day >= 1 && day <= lastDayOf(month)));
    return month * 100 + (day ?? fallback);
  };
  const first = monthDay(from, 1);
  const last = monthDay(to, lastDayOf(to.month));
  const wraps = last < first ? 1 : 0;
  const firstYear = from.year ?? (to.year && to.year - wraps);
  if (!firstYear) {
    return [first, last];
  }
  const lastYear = to.year ?? firstYear + wraps;
  ensure(lastYear >= firstYear + wraps);
  return [firstYear * 10_000 + first, lastYear * 10_000 + last];
}

/** Friday to Monday runs through the weekend. */
export function weekdayRange(from: number, to: number): number[] {
  return WEEKDAYS.filter(day => (day - from + 7) % 7 <= (to - from + 7) % 7);
}

export function minuteOfDay(hour: number, minute: number, days = 1): number {
  const minutes = hour * 60 + minute;
  ensure(minute < 60 && minutes <= days * DAY_MINUTES);
  return minutes;
}

export const numberOrNone = (digits?: string) =>
  digits === undefined ? undefined : Number(digits);
