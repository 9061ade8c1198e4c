import type {Day, Instant} from '../api';
import {instantAt, wallTime, type WallTime} from '../time/clock';
import {shiftDay} from '../time/days';
import {calendarDay, type CalendarDay} from './calendarDay';
import {DAY_MINUTES, type Span} from './schedule';
import {joinSpans, spanAt} from './spans';
import {isAway, planOf, type Locality, type Timetable} from './timetable';

export const CLOSES_SOON_MINUTES = 30;
/** Open for this long without a break reads as always open. */
const DAYS_TO_FIND_CLOSING = 7;
const DAYS_TO_FIND_OPENING = 366;

type Moment = Instant | Date | number;

export interface Opening extends WallTime {
  byAppointment: boolean;
}

type Situation =
  | {kind: 'open' | 'closesSoon'; closes: WallTime | null}
  | {kind: 'closed' | 'appointment'; opens: Opening | null}
  | {kind: 'away'; until: Day}
  | {kind: 'unknown'};

export type OpenState = Situation & {
  /** Today is a public holiday that the hours say nothing of. */
  mayDiffer: boolean;
  /** The state holds until then, which is midnight at the latest. */
  changesAt: Instant;
};

type Access = 'open' | 'appointment';

function shifted(spans: Span[], days: number): Span[] {
  const minutes = days * DAY_MINUTES;
  return spans.map(([from, to]) => [from + minutes, to + minutes]);
}

/** A day's own spans and what is left of the night before. */
function spansOn(
  timetable: Timetable,
  day: CalendarDay,
  eve: CalendarDay,
  access: Access,
): Span[] {
  if (isAway(timetable.closure, day.day)) {
    return [];
  }
  const own = planOf(timetable, day)[access];
  const night = planOf(timetable, eve)[access];
  return night.some(span => span[1] > DAY_MINUTES)
    ? joinSpans([...shifted(night, -1), ...own])
    : own;
}

/** Minutes from today's midnight, following spans that run on into later days. */
function closingMinute(
  timetable: Timetable,
  insee: string,
  today: CalendarDay,
  end: number,
): number | null {
  let day = today;
  let closes = end;
  for (let ahead = 1; closes >= ahead * DAY_MINUTES; ahead++) {
    if (ahead > DAYS_TO_FIND_CLOSING) {
      return null;
    }
    const eve = day;
    day = calendarDay(day.next, insee);
    const carried = spanAt(spansOn(timetable, day, eve, 'open'), 0);
    closes = ahead * DAY_MINUTES + (carried?.[1] ?? 0);
  }
  return closes;
}

function nextOpening(
  timetable: Timetable,
  insee: string,
  now: WallTime,
  accesses: Access[],
): Opening | null {
  let day = calendarDay(now.day, insee);
  for (let ahead = 0; ahead <= DAYS_TO_FIND_OPENING; ahead++) {
    const plan = planOf(timetable, day);
    if (!plan.known) {
      return null;
    }
    const [first] = accesses
      .flatMap(access =>
        plan[access].map(([minutes]) => ({
          day: day.day,
          minutes,
          byAppointment: access === 'appointment',
        })),
      )
      .filter(({minutes}) => ahead > 0 || minutes > now.minutes)
      .sort((a, b) => a.minutes - b.minutes);
    if (first) {
      return first;
    }
    day = calendarDay(day.next, insee);
  }
  return null;
}

/** The situation, and the minute of today at which it ends. */
function situationAt(
  timetable: Timetable,
  insee: string,
  now: WallTime,
): [Situation, number] {
  if (isAway(timetable.closure, now.day)) {
    return [{kind: 'away', until: timetable.closure.until}, DAY_MINUTES];
  }
  const today = calendarDay(now.day, insee);
  const eve = calendarDay(today.previous, insee);
  const current = (access: Access) =>
    spanAt(spansOn(timetable, today, eve, access), now.minutes);

  const open = current('open');
  if (open) {
    const end = closingMinute(timetable, insee, today, open[1]);
    if (end === null) {
      return [{kind: 'open', closes: null}, DAY_MINUTES];
    }
    const closes = {
      day: shiftDay(now.day, Math.floor(end / DAY_MINUTES)),
      minutes: end % DAY_MINUTES,
    };
    return end - now.minutes > CLOSES_SOON_MINUTES
      ? [{kind: 'open', closes}, end - CLOSES_SOON_MINUTES]
      : [{kind: 'closesSoon', closes}, end];
  }

  const appointment = current('appointment');
  if (!appointment && !planOf(timetable, today).known) {
    return [{kind: 'unknown'}, DAY_MINUTES];
  }
  const awaited: Access[] = appointment ? ['open'] : ['open', 'appointment'];
  const opens = nextOpening(timetable, insee, now, awaited);
  return [
    {kind: appointment ? 'appointment' : 'closed', opens},
    Math.min(
      opens?.day === now.day ? opens.minutes : DAY_MINUTES,
      appointment?.[1] ?? DAY_MINUTES,
    ),
  ];
}

export function openState(
  timetable: Timetable,
  {clock, insee}: Locality,
  moment: Moment,
): OpenState {
  const now = wallTime(clock, moment);
  const [situation, ends] = situationAt(timetable, insee, now);
  return {
    ...situation,
    mayDiffer: planOf(timetable, calendarDay(now.day, insee)).mayDiffer,
    changesAt: instantAt(clock, now.day, Math.min(ends, DAY_MINUTES)),
  };
}

/** A filter for whole lists. Hours by appointment do not count as open. */
export function isOpenAt(
  {clock, insee}: Locality,
  moment: Moment,
): (timetable: Timetable) => boolean {
  const now = wallTime(clock, moment);
  const today = calendarDay(now.day, insee);
  const eve = calendarDay(today.previous, insee);
  return timetable =>
    timetable.schedule !== null &&
    spanAt(spansOn(timetable, today, eve, 'open'), now.minutes) !== undefined;
}
