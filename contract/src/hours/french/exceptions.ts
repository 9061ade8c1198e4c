import {ensure} from '../scanner';
import {WEEKDAYS, type Span} from '../schedule';
import {withoutSpans} from '../spans';
import {isOpening, isWeekly, weeklyDays} from './context';
import type {Scope} from './lists';
import type {Statement} from './statements';

/** "9h-19h sauf le lundi de 12h à 14h" could be Monday's hours or its break. */
function couldBeBreak(spans: Span[], usual: Span[]): boolean {
  const inner = usual.map(([from, to]): Span => [from + 1, to - 1]);
  return withoutSpans(spans, inner).length === 0;
}

function exceptionOf(
  statement: Statement,
  scope: Scope,
  isLast: boolean,
): Statement {
  const own = weeklyDays(statement.days);
  ensure(weeklyDays(scope.days).every(day => own.includes(day)));
  ensure(!scope.season || !statement.season);
  const {exceptionSpans: spans} = statement;
  ensure(!spans || !couldBeBreak(spans, statement.spans ?? []));
  // A last "sauf jours fériés" speaks for the whole text.
  const days = scope.days.map(item =>
    item.holiday && !isLast && own.length < WEEKDAYS.length
      ? {...item, weekdays: own}
      : item,
  );
  return {
    link: 'comma',
    lead: 'except',
    exceptions: [],
    days: days.length > 0 ? days : statement.days,
    season: scope.season ?? statement.season,
    part: scope.part,
    state: spans ? statement.state : 'closed',
    spans,
  };
}

const isWholeWeekdays = ({days, season, part}: Scope) =>
  !season && !part && days.every(isWeekly);

/** Turns what follows "sauf" in opening hours into statements of its own. */
export function withExceptionsApart(statements: Statement[]): Statement[] {
  const lastOpening = statements.filter(isOpening).pop();
  return statements.flatMap(statement => {
    if (!isOpening(statement)) {
      return statement;
    }
    const apart = statement.exceptions.flatMap(scope =>
      // Days with a part of the day stay together: the part may be the last one's.
      (scope.part || scope.days.length < 2
        ? [scope]
        : scope.days.map(day => ({...scope, days: [day]}))
      ).map(single =>
        exceptionOf(statement, single, statement === lastOpening),
      ),
    );
    const leftOut = apart.filter(({days, part, season}) =>
      isWholeWeekdays({
        days,
        part,
        season: season === statement.season ? undefined : season,
      }),
    );
    const removed = weeklyDays(leftOut.flatMap(({days}) => days));
    const days = statement.days.map(item =>
      item.weekdays
        ? {
            ...item,
            weekdays: item.weekdays.filter(day => !removed.includes(day)),
          }
        : item,
    );
    return [
      {...statement, days, exceptions: []},
      ...apart.filter(other => isOpening(other) || !leftOut.includes(other)),
    ];
  });
}
