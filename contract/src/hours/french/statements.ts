import {ensure} from '../scanner';
import type {Span} from '../schedule';
import {
  addToScope,
  isScope,
  listHasOwnHours,
  listLength,
  takeTrailingList,
  type Scope,
} from './lists';
import {readClosings, readExceptions} from './negations';
import {isInPart} from './parts';
import type {Link, Phrase} from './phrases';

/** One thing that the text says, such as "le samedi de 9h à 12h". */
export interface Statement extends Scope {
  link: Link;
  state?: 'closed' | 'appointment' | 'walkIn';
  spans?: Span[];
  /** Its later spans were given their own part of the day. */
  spansNameParts?: boolean;
  /** The kind of its first phrase. A season that leads is a heading. */
  lead: Phrase['kind'];
  holidaysToo?: true;
  /** What follows "sauf". */
  exceptions: Scope[];
  /** The exceptions' own hours, when they are not simply closed. */
  exceptionSpans?: Span[];
  /** Its season is that of an earlier heading. */
  underHeading?: boolean;
  /** Its days are not written, and come from the statements around it. */
  daysImplied?: boolean;
}

function takesScope(statement: Statement, queue: Phrase[]): boolean {
  const [next] = queue;
  if (!statement.spans && !statement.state) {
    return (
      next?.link !== 'stop' ||
      statement.days.length === 0 ||
      next.kind !== 'days'
    );
  }
  if (next?.kind === 'days' && statement.days.length > 0) {
    return false;
  }
  if (next?.kind === 'season' && statement.season) {
    return false;
  }
  if (statement.lead === 'appointment' && !statement.spans) {
    return true;
  }
  // What comes after the hours completes them, unless it starts something else.
  const after = queue[listLength(queue)];
  const startsAnother = after?.link === 'none' && after.kind !== 'except';
  if (next?.link === 'none') {
    ensure(
      !(after?.kind === 'closed' && startsAnother && statement.days.length > 0),
    );
    return statement.days.length === 0 || !listHasOwnHours(queue);
  }
  if (next?.kind === 'season') {
    return next.link === 'stop'
      ? !after
      : !startsAnother && after?.kind !== 'times';
  }
  return !startsAnother && statement.days.length === 0;
}

function takesAppointment(statement: Statement, queue: Phrase[]): boolean {
  if (!statement.spans) {
    return true;
  }
  const rest = queue.slice(1);
  const opensNext =
    rest[0]?.link === 'none' &&
    (rest[0].kind === 'times' ||
      (isScope(rest[0]) &&
        statement.days.length > 0 &&
        !listHasOwnHours(rest)));
  return queue[0]?.link === 'none' && !opensNext;
}

/** Gives the statement its next phrases, or says that it is over. */
function extend(statement: Statement, queue: Phrase[], next: Phrase): boolean {
  switch (next.kind) {
    case 'days':
    case 'season':
    case 'part': {
      if (!takesScope(statement, queue)) {
        return false;
      }
      const list = statement.spans
        ? takeTrailingList(queue)
        : queue.splice(0, listLength(queue));
      // "Lundi matin et jeudi 14h-17h" gives no hours for Monday.
      ensure(!/days part days/.test(list.map(({kind}) => kind).join(' ')));
      list.forEach(phrase => addToScope(statement, phrase));
      return true;
    }
    case 'times':
      if (
        statement.spans ||
        (statement.state === 'closed' && next.link !== 'none')
      ) {
        return false;
      }
      statement.spans = next.spans;
      statement.spansNameParts = next.namesParts;
      break;
    case 'closed':
      if (statement.spans || statement.state) {
        return false;
      }
      // On a line of its own, "fermé le lundi" does not end the line above.
      ensure(
        next.link === 'none' ||
          (next.link === 'stop' && queue[1]?.link !== 'none'),
      );
      statement.state = 'closed';
      break;
    case 'appointment':
    case 'walkIn':
      if (statement.state || !takesAppointment(statement, queue)) {
        return false;
      }
      statement.state = next.kind;
      break;
    case 'holidaysToo':
      statement.holidaysToo = true;
      break;
    case 'except':
      queue.shift();
      readExceptions(statement, queue);
      return true;
  }
  queue.shift();
  return true;
}

function ensureComplete({spans, state, part, spansNameParts}: Statement): void {
  ensure(spans || (state && state !== 'walkIn'));
  // "Du mardi au dimanche matin 7h-19h" does not say when Sunday ends.
  const labelled = spansNameParts ? spans?.slice(0, 1) : spans;
  ensure(!part || !labelled || labelled.every(span => isInPart(span, part)));
}

export function readStatements(phrases: Phrase[]): Statement[] {
  const queue = [...phrases];
  const statements: Statement[] = [];
  for (let first; (first = queue[0]);) {
    const {link, kind: lead} = first;
    const statement: Statement = {link, lead, days: [], exceptions: []};
    if (lead === 'closed') {
      queue.shift();
      statements.push(...readClosings(statement, queue));
      continue;
    }
    while (queue[0] && extend(statement, queue, queue[0])) {}
    ensureComplete(statement);
    statements.push(statement);
  }
  return statements;
}
