import type {Day} from '../api';
import type {CalendarDay} from './calendarDay';
import type {DateRange, Rule, Schedule, Selector} from './schedule';

export const isYearly = ([from]: DateRange) => from < 10_000;

/** A date that comes back every year is given the year 0. */
export const dayOfDate = (date: number): Day =>
  String(date)
    .padStart(8, '0')
    .replace(/(....)(..)/, '$1-$2-');

function inYearlyRange([from, to]: DateRange, monthDay: number) {
  return from <= to
    ? from <= monthDay && monthDay <= to
    : from <= monthDay || monthDay <= to;
}

function inDates({dates}: Selector, day: CalendarDay): boolean {
  return (
    !dates ||
    dates.some(range =>
      isYearly(range)
        ? inYearlyRange(range, day.monthDay)
        : range[0] <= day.date && day.date <= range[1],
    )
  );
}

export function selects(selector: Selector, day: CalendarDay): boolean {
  const {weekdays, nth, holiday, easter, weeks} = selector;
  return (
    (!weekdays || weekdays.includes(day.weekday)) &&
    (!holiday || day.holiday) &&
    (!nth || nth.includes(day.nth) || nth.includes(day.nthFromEnd)) &&
    (easter === undefined || easter === day.afterEaster) &&
    (!weeks ||
      weeks.some(
        ([from, to, step]) =>
          from <= day.week && day.week <= to && (day.week - from) % step === 0,
      )) &&
    inDates(selector, day)
  );
}

export function namesDates({easter, dates}: Selector): boolean {
  return (
    easter !== undefined ||
    (dates?.every(range => range[0] === range[1] || !isYearly(range)) ?? false)
  );
}

/** It picks out holidays or single dates, where others set a routine. */
export const namesDays = (selector: Selector) =>
  selector.holiday === true || namesDates(selector);

/** The day lies in the part of the year whose routine the selector sets. */
export function inSeason(selector: Selector, day: CalendarDay): boolean {
  const {holiday, easter, weeks} = selector;
  return (
    !holiday &&
    easter === undefined &&
    (!weeks ||
      weeks.some(
        ([from, to, step]) => from - step < day.week && day.week < to + step,
      )) &&
    inDates(selector, day)
  );
}

/** Sorted weekdays as runs of consecutive ones. */
export function weekdayRuns(weekdays: number[]): [from: number, to: number][] {
  return weekdays
    .filter(day => !weekdays.includes(day - 1))
    .map(from => {
      let to = from;
      while (weekdays.includes(to + 1)) {
        to++;
      }
      return [from, to];
    });
}

/** All its dates belong to given years, and are past. */
export function isOver({on}: Rule, today: Day): boolean {
  return on.every(({dates}) =>
    dates?.every(range => !isYearly(range) && dayOfDate(range[1]) < today),
  );
}

/** One week does not tell the whole of it. */
export function variesOverYear({rules}: Schedule, today: Day): boolean {
  return rules.some(
    rule =>
      !isOver(rule, today) &&
      rule.on.some(
        on => on.dates || on.weeks || on.nth || on.easter !== undefined,
      ),
  );
}
