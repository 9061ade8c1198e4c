import type {CalendarDay} from './calendarDay';
import type {Rule, Schedule, Span} from './schedule';
import {inSeason, namesDays, selects} from './selectors';
import {WHOLE_DAY, joinSpans, withoutSpans} from './spans';

/** The spans that start on one day. */
export interface DayHours {
  open: Span[];
  appointment: Span[];
}

export interface DayPlan extends DayHours {
  /** False when the hours do not speak of this day. */
  known: boolean;
  /** A public holiday that the hours say nothing of. */
  mayDiffer: boolean;
}

const NONE: Span[] = [];

function apply(plan: DayPlan, {state, spans, adds}: Rule): void {
  if (state === 'closed' && spans.length > 0) {
    plan.open = withoutSpans(plan.open, spans);
    plan.appointment = withoutSpans(plan.appointment, spans);
    return;
  }
  if (!adds || state === 'closed' || state === 'unknown') {
    plan.open = NONE;
    plan.appointment = NONE;
  }
  plan.known = state !== 'unknown';
  if (state === 'open' || state === 'appointment') {
    const given = spans.length > 0 ? spans : [WHOLE_DAY];
    plan[state] =
      plan[state].length > 0 ? joinSpans([...plan[state], ...given]) : given;
  }
}

export const opensDoors = ({state}: Rule) =>
  state === 'open' || state === 'appointment';

export function planDay({rules}: Schedule, day: CalendarDay): DayPlan {
  const plan: DayPlan = {
    open: NONE,
    appointment: NONE,
    // A weekday left out of a season is closed; a season left out is unknown.
    known: rules.some(
      rule => opensDoors(rule) && rule.on.some(on => inSeason(on, day)),
    ),
    mayDiffer: day.holiday,
  };
  for (const rule of rules) {
    if (rule.on.some(on => selects(on, day))) {
      apply(plan, rule);
      if (day.holiday && !rule.adds) {
        plan.mayDiffer =
          !rule.on.some(on => namesDays(on) && selects(on, day)) &&
          (opensDoors(rule) || plan.mayDiffer);
      }
    }
  }
  plan.mayDiffer ||= day.holiday && !plan.known;
  return plan;
}
