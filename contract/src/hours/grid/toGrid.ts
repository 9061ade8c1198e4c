import {shiftDay} from '../../time/days';
import {calendarDay, type CalendarDay} from '../calendarDay';
import {planDay, type DayHours} from '../dayPlan';
import {WEEKDAYS, type Rule, type Schedule, type Selector} from '../schedule';
import {dayOfDate, isYearly, namesDates} from '../selectors';
import {gridRules, isClosedDay, sameHours, type Grid, type Week} from './grid';

const ANY_VILLAGE = '01001';
const FIRST_SAMPLE_DAY = '2028-01-01';
const SAMPLE_DAYS = 731;

/** A rule with one selector and at most one range of dates. */
interface Piece {
  rule: Rule;
  on: Selector;
}

function piecesOf({rules}: Schedule): Piece[] {
  return rules.flatMap(rule =>
    rule.on
      .flatMap(on => on.dates?.map(range => ({...on, dates: [range]})) ?? on)
      .map(on => ({rule: {...rule, on: [on]}, on})),
  );
}

const fitsGrid = ({rule, on}: Piece) =>
  rule.state !== 'unknown' && !on.nth && !on.weeks && !namesDates(on);

function hoursOn(pieces: Piece[], facts: Partial<CalendarDay>): DayHours {
  const {open, appointment} = planDay(
    {rules: pieces.map(({rule}) => rule)},
    {...calendarDay(FIRST_SAMPLE_DAY, ANY_VILLAGE), holiday: false, ...facts},
  );
  return {open, appointment};
}

function weekOf(pieces: Piece[], monthDay?: number): Week {
  return WEEKDAYS.map(weekday => hoursOn(pieces, {weekday, monthDay}));
}

/** The grids that might say the same as the schedule, the simplest first. */
function candidates(schedule: Schedule): Grid[] {
  const all = piecesOf(schedule);
  const pieces = all.filter(fitsGrid);
  const kept = all.filter(piece => !fitsGrid(piece)).map(({rule}) => rule);
  const allYear = pieces.filter(({on}) => !on.dates);
  const ranges = new Map(
    pieces
      .flatMap(({on}) => on.dates ?? [])
      .map(dates => [String(dates), dates]),
  );
  const seasons = [...ranges].map(([name, dates]) => ({
    dates,
    week: weekOf(
      pieces.filter(({on}) => !on.dates || String(on.dates) === name),
      dates[0],
    ),
  }));
  const week = weekOf(allYear);
  // When seasons fill the year, the first of them serves as the usual week.
  const [first, ...others] = seasons;
  const layouts =
    first && week.every(isClosedDay)
      ? [
          {week: first.week, seasons: others},
          {week, seasons},
        ]
      : [{week, seasons}];
  const onHolidays = allYear.filter(({on}) => on.holiday && !on.weekdays);
  const holidayChoices: Grid['holidays'][] = pieces.some(({on}) => on.holiday)
    ? ['usual', hoursOn(onHolidays, {holiday: true})]
    : ['unsaid'];
  return layouts.flatMap(layout =>
    holidayChoices.map(holidays => ({...layout, holidays, kept})),
  );
}

/** Two years of days, and the first day of every dated rule. */
function sampleDays({rules}: Schedule): CalendarDay[] {
  const dated = rules
    .flatMap(({on}) => on.flatMap(({dates}) => dates ?? []))
    .filter(range => !isYearly(range))
    .map(([from]) => dayOfDate(from));
  const run = Array.from({length: SAMPLE_DAYS}, (_, index) =>
    shiftDay(FIRST_SAMPLE_DAY, index),
  );
  return [...dated, ...run].map(day => calendarDay(day, ANY_VILLAGE));
}

/** Null when no grid gives the same hours on every day. */
export function toGrid(schedule: Schedule): Grid | null {
  const days = sampleDays(schedule);
  const faithful = candidates(schedule).find(grid => {
    const rules = gridRules(grid);
    return days.every(day =>
      sameHours(planDay(schedule, day), planDay({rules}, day)),
    );
  });
  return faithful ?? null;
}
