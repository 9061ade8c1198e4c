import type {Day} from '../api';
import type {Closure} from '../directory/entry';
import type {Clock} from '../time/clock';
import {calendarDay, type CalendarDay} from './calendarDay';
import {planDay, type DayPlan} from './dayPlan';
import type {Schedule} from './schedule';

/** What decides whether an entry is open. */
export interface Timetable {
  schedule: Schedule | null;
  closure: Closure | null;
}

/** What its village adds: the time of day and the public holidays. */
export interface Locality {
  clock: Clock;
  insee: string;
}

export interface TimetableDay extends DayPlan {
  day: Day;
  holiday: boolean;
  away: boolean;
}

const NO_HOURS: Schedule = {rules: []};
const AWAY: DayPlan = {
  open: [],
  appointment: [],
  known: true,
  mayDiffer: false,
};

export function isAway(closure: Closure | null, day: Day): closure is Closure {
  return closure !== null && closure.from <= day && day <= closure.until;
}

export function planOf(
  {schedule, closure}: Timetable,
  day: CalendarDay,
): DayPlan {
  return isAway(closure, day.day) ? AWAY : planDay(schedule ?? NO_HOURS, day);
}

/** Seven days, starting with `from`. */
export function comingWeek(
  timetable: Timetable,
  insee: string,
  from: Day,
): TimetableDay[] {
  const week: TimetableDay[] = [];
  for (let next = from; week.length < 7;) {
    const day = calendarDay(next, insee);
    week.push({
      ...planOf(timetable, day),
      day: day.day,
      holiday: day.holiday,
      away: isAway(timetable.closure, day.day),
    });
    next = day.next;
  }
  return week;
}
