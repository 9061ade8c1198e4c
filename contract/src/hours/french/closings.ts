import {ensure} from '../scanner';
import type {Rule, Span} from '../schedule';
import {joinSpans, withoutSpans} from '../spans';
import {isWeekly, weeklyDays} from './context';
import {spansOfPart} from './parts';
import {selectorsOf, sameSeason, sharedDays} from './scope';
import type {Statement} from './statements';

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
