import {ensure} from '../scanner';
import type {Rule, Span} from '../schedule';
import {joinSpans, withoutSpans} from '../spans';
import {isWeekly, weeklyDays} from './context';
import type {DayPart} from './phrases';
import {selectorsOf, sameSeason, sharedDays} from './scope';
import type {Statement} from './statements';

const hours = (from: number, to: number): Span => [from * 60, to * 60];

/** A span is in a part of the day when it starts in `starts` and ends by `ends`. */
const PARTS: Record<DayPart, {starts: Span; ends: number; core: Span}> = {
  morning: {starts: hours(0, 11.5), ends: 14 * 60, core: hours(6, 11)},
  noon: {starts: hours(10, 13), ends: 16 * 60, core: hours(12, 13.5)},
  afternoon: {starts: hours(12.5, 18), ends: 21 * 60, core: hours(14, 18)},
  evening: {starts: hours(17, 24), ends: 30 * 60, core: hours(19.5, 24)},
};

/** The opening spans that "fermé le mercredi après-midi" takes away. */
function spansOfPart(part: DayPart, open: Span[]): Span[] {
  const {starts, ends, core} = PARTS[part];
  return open.filter(([from, to]) => {
    const inside = starts[0] <= from && from < starts[1] && to <= ends;
    // With hours of 9h-19h, nothing says when the afternoon starts.
    ensure(inside || to <= core[0] || from >= core[1]);
    return inside;
  });
}

function closedSpans(closing: Statement, touched: Statement[]): Span[] {
  const open = touched.flatMap(({spans}) => spans ?? []);
  if (closing.spans) {
    ensure(withoutSpans(closing.spans, open).length === 0);
    return closing.spans;
  }
  if (!closing.part) {
    return [];
  }
  // In "fermé dimanche et lundi matin", is Sunday closed all day?
  const listedBefore = {...closing, days: closing.days.slice(0, -1)};
  ensure(closing.days.every(isWeekly));
  ensure(touched.every(other => sharedDays(listedBefore, other).length === 0));
  ensure(touched.every(({spans}) => spans));
  return joinSpans(spansOfPart(closing.part, open));
}

/** A whole day off must be an exception to wider hours, not their contrary. */
function ensureNoContradiction(closing: Statement, touched: Statement[]): void {
  const closed = weeklyDays(closing.days);
  for (const opening of touched) {
    ensure(
      !sameSeason(closing, opening) ||
        weeklyDays(opening.days).some(day => !closed.includes(day)),
    );
  }
}

/** A last "Fermé le lundi." under a season's heading may hold for every season. */
function ensureClearSeason(closing: Statement, openings: Statement[]): void {
  const sharing = openings.filter(
    opening => sharedDays(closing, opening).length > 0,
  );
  ensure(
    !closing.underHeading ||
      closing.link !== 'stop' ||
      !sameSeason(closing, openings[openings.length - 1] ?? closing) ||
      new Set(sharing.map(opening => sameSeason(closing, opening))).size < 2,
  );
}

export function closingRules(
  closing: Statement,
  openings: Statement[],
): Rule[] {
  ensureClearSeason(closing, openings);
  const touched = openings.filter(
    opening =>
      sharedDays(closing, opening).length > 0 &&
      (!closing.season || !opening.season || sameSeason(closing, opening)),
  );
  const spans = closedSpans(closing, touched);
  if (closing.part && spans.length === 0) {
    return [];
  }
  if (spans.length === 0) {
    ensureNoContradiction(closing, touched);
  }
  const on = selectorsOf(closing);
  // "Fermé le lundi sauf en août" gives no hours for the Mondays of August.
  const unknown = closing.exceptions.map(({days, season, part}): Rule => {
    ensure(!part && !closing.season && closing.days.every(isWeekly));
    ensure(days.every(day => !day.weekdays));
    const exceptions = selectorsOf({days: days.length ? days : [{}], season});
    return {
      on: on.flatMap(own => exceptions.map(other => ({...own, ...other}))),
      state: 'unknown',
      spans: [],
    };
  });
  return [{on, state: 'closed', spans}, ...unknown];
}
