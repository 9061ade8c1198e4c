import {ensure} from '../scanner';
import {WEEKDAYS, type Rule} from '../schedule';
import {joinSpans, spansOverlap} from '../spans';
import {weeklyDays} from './context';
import {selectorsOf, sameSeason} from './scope';
import type {Statement} from './statements';

const weekdaysOf = ({days}: Statement) =>
  WEEKDAYS.filter(day =>
    days.some(item => !item.holiday && item.weekdays?.includes(day)),
  );

/** Whether `later` adds to `wider` on the days that they share, or replaces it. */
function addsTo(later: Statement, wider: Statement): boolean {
  const widerDays = weeklyDays(wider.days);
  const within = weekdaysOf(later).every(day => widerDays.includes(day));
  const narrower = within && weeklyDays(later.days).length < widerDays.length;
  if (later.lead === 'except') {
    return false;
  }
  if (later.spans && wider.spans && spansOverlap(later.spans, wider.spans)) {
    ensure(narrower);
    return false;
  }
  if (!later.spans || !wider.spans) {
    const bare = later.spans ? wider : later;
    const besides = bare.daysImplied || bare.part !== undefined;
    ensure(besides || narrower);
    return besides;
  }
  // "Du lundi au vendredi 9h-12h, mardi 14h-17h" leaves Tuesday morning in doubt.
  ensure(
    (within && !narrower) ||
      (!wider.daysImplied &&
        (later.link === 'and' || (later.part && wider.part))),
  );
  return true;
}

/** `earlier` holds the openings whose rules come before this one's. */
export function openingRule(opening: Statement, earlier: Statement[]): Rule {
  const own = weekdaysOf(opening);
  const verdicts = earlier
    .filter(
      other =>
        sameSeason(opening, other) &&
        weekdaysOf(other).some(day => own.includes(day)) &&
        (weeklyDays(other.days).length > 0 ||
          JSON.stringify(other.days) === JSON.stringify(opening.days)),
    )
    .map(other => addsTo(opening, other));
  ensure(new Set(verdicts).size < 2);
  const on = selectorsOf(opening);
  ensure(on.length > 0);
  return {
    on: opening.holidaysToo
      ? [...on, ...on.map(days => ({...days, holiday: true as const}))]
      : on,
    state: opening.state === 'appointment' ? 'appointment' : 'open',
    spans: joinSpans(opening.spans ?? []),
    ...(verdicts[0] && {adds: true}),
  };
}

/**
 * A season that restates some of the usual days leaves the rest in doubt: they
 * may be closed then, or unchanged.
 */
export function seasonDoubt(first: Statement, openings: Statement[]): Rule[] {
  const daysOf = (statements: Statement[]) =>
    weeklyDays(statements.flatMap(({days}) => days));
  const usual = daysOf(openings.filter(({season}) => !season));
  const stated = daysOf(openings.filter(other => sameSeason(first, other)));
  const weekdays = usual.filter(day => !stated.includes(day));
  const restates = weekdays.length > 0 && weekdays.length < usual.length;
  return first.lead === 'season' && restates
    ? [{on: [{...first.season, weekdays}], state: 'unknown', spans: []}]
    : [];
}
