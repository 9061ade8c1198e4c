import type {Day} from '../api';
import {daysBetween, shiftDay, weekdayOf} from '../time/days';
import {easterSunday, isPublicHoliday} from './holidays';

/** All that a rule can ask about a day, worked out once for every entry. */
export interface CalendarDay {
  day: Day;
  next: Day;
  previous: Day;
  weekday: number;
  /** `YYYYMMDD`. */
  date: number;
  /** `MMDD`. */
  monthDay: number;
  nth: number;
  nthFromEnd: number;
  week: number;
  afterEaster: number;
  holiday: boolean;
}

function isoWeek(day: Day): number {
  const thursday = shiftDay(day, 3 - weekdayOf(day));
  const newYear = `${thursday.slice(0, 4)}-01-01`;
  return Math.floor(daysBetween(newYear, thursday) / 7) + 1;
}

function describeDay(day: Day, insee: string): CalendarDay {
  const date = Number(day.replace(/-/g, ''));
  const year = Math.floor(date / 10_000);
  const monthDay = date % 10_000;
  const dayOfMonth = date % 100;
  const month = Math.floor(monthDay / 100);
  const daysInMonth = new Date(Date.UTC(year, month, 0)).getUTCDate();
  const afterEaster = daysBetween(easterSunday(year), day);
  return {
    day,
    next: shiftDay(day, 1),
    previous: shiftDay(day, -1),
    weekday: weekdayOf(day),
    date,
    monthDay,
    nth: Math.ceil(dayOfMonth / 7),
    nthFromEnd: -Math.ceil((daysInMonth - dayOfMonth + 1) / 7),
    week: isoWeek(day),
    afterEaster,
    holiday: isPublicHoliday(insee, monthDay, afterEaster),
  };
}

const MOST_REMEMBERED = 4000;
const remembered = new Map<string, CalendarDay>();

export function calendarDay(day: Day, insee: string): CalendarDay {
  const key = insee.slice(0, 3) + day;
  let described = remembered.get(key);
  if (!described) {
    if (remembered.size >= MOST_REMEMBERED) {
      remembered.clear();
    }
    described = describeDay(day, insee);
    remembered.set(key, described);
  }
  return described;
}
