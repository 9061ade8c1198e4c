import type {Rule} from '../schedule';
import {namesDays} from '../selectors';
import {closingRules} from './closings';
import {isOpening, weeklyDays, withContext} from './context';
import {withExceptionsApart} from './exceptions';
import {openingRule, seasonDoubt} from './openings';
import {readPhrases} from './phrases';
import {sameSeason} from './scope';
import {readStatements, type Statement} from './statements';

/** "Dimanche et jours fériés" becomes two, since holidays rank above weekdays. */
function withNamedDaysApart(statement: Statement): Statement[] {
  const named = statement.days.filter(namesDays);
  const routine = statement.days.filter(days => !namesDays(days));
  return named.length > 0 && routine.length > 0
    ? [routine, named].map(days => ({...statement, days}))
    : [statement];
}

/** Roughly, in days: enough to tell which of two seasons lies in the other. */
function seasonLength({season}: Statement): number {
  const ordinal = (date: number) =>
    Math.floor((date % 10_000) / 100) * 31 + (date % 100);
  return (season?.dates ?? [[101, 1231]]).reduce(
    (sum, [from, to]) => sum + ((ordinal(to) - ordinal(from) + 372) % 372),
    0,
  );
}

/** People write in any order, and mean the particular to win over the general. */
function rank(statement: Statement, hasUsualHours: boolean): number[] {
  const {days, season, daysImplied} = statement;
  const closes = Number(!isOpening(statement));
  if (days.every(namesDays)) {
    return [days.some(({holiday}) => holiday) ? 4 : 6, closes];
  }
  if (season && closes && weeklyDays(days).length === 7) {
    return [5];
  }
  // A usual day off holds in a season, unless that season names its own days.
  const seasonLayer = hasUsualHours && !daysImplied ? 3 : 1;
  const layer = season ? seasonLayer : closes * 2;
  return [
    closes && season ? 3 : layer,
    -seasonLength(statement),
    closes,
    -weeklyDays(days).length,
  ];
}

function inOrder(statements: Statement[]): Statement[] {
  const hasUsualHours = statements.some(one => isOpening(one) && !one.season);
  return statements
    .map(statement => ({statement, key: rank(statement, hasUsualHours)}))
    .sort(
      (a, b) =>
        a.key.map((value, at) => value - (b.key[at] ?? 0)).find(Boolean) ?? 0,
    )
    .map(({statement}) => statement);
}

/** Reads hours written in everyday French, already folded. */
export function readFrench(text: string): Rule[] {
  const statements = withExceptionsApart(
    withContext(readStatements(readPhrases(text))),
  ).flatMap(withNamedDaysApart);
  const openings = statements.filter(isOpening);
  const earlier: Statement[] = [];
  return inOrder(statements).flatMap(statement => {
    if (!isOpening(statement)) {
      return closingRules(statement, openings);
    }
    const opensSeason = !earlier.some(other => sameSeason(statement, other));
    const rules = [
      ...(opensSeason ? seasonDoubt(statement, openings) : []),
      openingRule(statement, earlier),
    ];
    earlier.push(statement);
    return rules;
  });
}
