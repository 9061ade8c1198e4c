import {opensDoors, type DayHours} from '../dayPlan';
import {writeOsm} from '../osm/writeOsm';
import {WEEKDAYS, type DateRange, type Rule, type Selector} from '../schedule';
import {namesDates} from '../selectors';
import {isWholeDay} from '../spans';

/** Seven days, Monday first. */
export type Week = DayHours[];

export interface Season {
  dates: DateRange;
  week: Week;
}

/** Opening hours in the shape that people edit. */
export interface Grid {
  week: Week;
  /** Each replaces the usual week on its dates; the later one wins. */
  seasons: Season[];
  holidays: 'unsaid' | 'usual' | DayHours;
  /** Rules that have no place in a week, such as a first Saturday or a date. */
  kept: Rule[];
}

export const CLOSED_DAY: DayHours = {open: [], appointment: []};

export const EMPTY_GRID: Grid = {
  week: WEEKDAYS.map(() => CLOSED_DAY),
  seasons: [],
  holidays: 'unsaid',
  kept: [],
};

export const isClosedDay = ({open, appointment}: DayHours) =>
  open.length + appointment.length === 0;

export const sameHours = (a: DayHours, b: DayHours) =>
  String(a.open) === String(b.open) &&
  String(a.appointment) === String(b.appointment);

function dayRules(on: Selector[], {open, appointment}: DayHours): Rule[] {
  const booked: Rule = {
    on,
    state: 'appointment',
    spans: isWholeDay(appointment) ? [] : appointment,
  };
  if (open.length === 0) {
    return [appointment.length > 0 ? booked : {on, state: 'closed', spans: []}];
  }
  const walkIn: Rule = {on, state: 'open', spans: open};
  return appointment.length > 0 ? [walkIn, {...booked, adds: true}] : [walkIn];
}

function weekRules(week: Week, season: Selector, onHolidays: boolean): Rule[] {
  return week
    .filter((day, index) => week.findIndex(d => sameHours(d, day)) === index)
    .flatMap(day => {
      const weekdays = WEEKDAYS.filter(index =>
        sameHours(week[index] ?? CLOSED_DAY, day),
      );
      const days = weekdays.length === 7 ? season : {...season, weekdays};
      return dayRules(
        onHolidays ? [days, {...days, holiday: true}] : [days],
        day,
      );
    });
}

/** A given date wins over public holidays; a first Saturday does not. */
const isForDates = ({on}: Rule) => on.every(namesDates);

export function gridRules({week, seasons, holidays, kept}: Grid): Rule[] {
  const asUsual = holidays === 'usual';
  // A weekday left out reads as closed, as long as another one is open.
  const usual = weekRules(week, {}, asUsual).filter(
    rule => opensDoors(rule) || asUsual || week.every(isClosedDay),
  );
  return [
    ...usual,
    ...seasons.flatMap(({dates, week: days}) =>
      weekRules(days, {dates: [dates]}, asUsual),
    ),
    ...kept.filter(rule => !isForDates(rule)),
    ...(typeof holidays === 'string'
      ? []
      : dayRules([{holiday: true}], holidays)),
    ...kept.filter(isForDates),
  ];
}

/** The `hours` text of a grid. A grid that is never open gives none. */
export function writeGrid(grid: Grid): string | null {
  const rules = gridRules(grid);
  return rules.some(opensDoors) ? writeOsm(rules) : null;
}
