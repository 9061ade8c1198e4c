import {ensure} from '../scanner';
import {WEEKDAYS, type Selector} from '../schedule';
import {namesDays} from '../selectors';
import type {Statement} from './statements';

export const isOpening = ({state}: Statement) => state !== 'closed';

export const isWeekly = (days: Selector) => !namesDays(days) && !days.nth;

/** The weekdays that a list names for every week. */
export function weeklyDays(days: Selector[]): number[] {
  return WEEKDAYS.filter(day =>
    days.some(item => isWeekly(item) && item.weekdays?.includes(day)),
  );
}

const EVERY_DAY: Selector[] = [{weekdays: WEEKDAYS}];

const isBareAppointment = (statement: Statement) =>
  statement.state === 'appointment' &&
  statement.days.length === 0 &&
  !statement.spans &&
  !statement.part &&
  !statement.season;

/** "Sur rendez-vous" at the very start or end speaks of all the hours given. */
function spreadAppointment(statements: Statement[]): Statement[] {
  const openings = statements.filter(isOpening);
  const [first, last] = [openings[0], openings[openings.length - 1]];
  const footnote =
    last !== first && last && isBareAppointment(last) && last.link !== 'and'
      ? last
      : undefined;
  const heading =
    first?.lead === 'appointment' &&
    first.spans &&
    openings.every(({state}) => state !== 'walkIn');
  if (!footnote && !heading) {
    return statements;
  }
  return statements
    .filter(statement => statement !== footnote)
    .map(statement => ({
      ...statement,
      state: statement.state ?? 'appointment',
    }));
}

/** A season written first is a heading for what follows, up to the next one. */
function spreadSeasons(statements: Statement[]): Statement[] {
  let heading: Selector | undefined;
  return statements.map(statement => {
    if (statement.season) {
      const {dates, weeks} = statement.season;
      const season = dates || weeks ? statement.season : undefined;
      // "Août : fermé" is complete, and heads nothing.
      const isComplete = !isOpening(statement) && statement.days.length === 0;
      if (statement.lead === 'season' && !isComplete) {
        heading = season;
      }
      return {...statement, season};
    }
    const holdsAllYear =
      !isOpening(statement) &&
      statement.days.length > 0 &&
      statement.days.every(namesDays);
    return heading && !holdsAllYear
      ? {...statement, season: heading, underHeading: true}
      : statement;
  });
}

function daysLeftUnsaid(statement: Statement, all: Statement[]): Selector[] {
  const index = all.indexOf(statement);
  const earlier = all.slice(0, index).filter(isOpening);
  const previous = earlier[earlier.length - 1];
  const isLast = !all.slice(index + 1).some(isOpening);
  if (!previous) {
    ensure(statement.spans || !statement.part);
    // In "lundi : fermé / 14h-18h" the hours are Monday's, not every day's.
    ensure(!isOpening(statement) || index === 0 || isLast || statement.season);
    ensure(statement.link === 'stop' || all[index - 1]?.lead !== 'days');
    return EVERY_DAY;
  }
  if (statement.season && !statement.underHeading) {
    // New hours for a season keep the days, when those are beyond doubt.
    ensure(
      !isOpening(statement) ||
        earlier.every(
          ({days}) =>
            String(weeklyDays(days)) === String(weeklyDays(previous.days)),
        ),
    );
    return isOpening(statement) ? previous.days : EVERY_DAY;
  }
  if (isBareAppointment(statement) || !isOpening(statement)) {
    // A lunch break that trails the last of several days may be theirs alone.
    const trails = isLast && earlier.length > 1 && statement.link !== 'stop';
    ensure(!(trails && statement.spans));
    return isLast && !statement.part ? EVERY_DAY : previous.days;
  }
  ensure(statement.part || statement.state !== previous.state);
  return previous.days;
}

/** Fills in what each statement leaves to its neighbours: days, season, state. */
export function withContext(statements: Statement[]): Statement[] {
  const filled = spreadSeasons(spreadAppointment(statements));
  filled.forEach((statement, index) => {
    if (statement.days.length === 0) {
      const days = daysLeftUnsaid(statement, filled);
      filled[index] = {...statement, days, daysImplied: true};
    }
  });
  return filled;
}
