import {ensure} from '../scanner';
import type {Selector, Span} from '../schedule';
import type {DayPart, Link, Phrase} from './phrases';

/** Days, a season or a part of the day, in any mix: "le lundi matin en août". */
export interface Scope {
  days: Selector[];
  season?: Selector;
  part?: DayPart;
}

/** One thing that the text says, such as "le samedi de 9h à 12h". */
export interface Statement extends Scope {
  link: Link;
  state?: 'closed' | 'appointment' | 'walkIn';
  spans?: Span[];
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

const isScope = (phrase?: Phrase) =>
  phrase?.kind === 'days' ||
  phrase?.kind === 'season' ||
  phrase?.kind === 'part';

/** How many phrases at the head of the queue form one list of days. */
function listLength(queue: Phrase[]): number {
  const end = queue.findIndex(
    (phrase, index) =>
      !isScope(phrase) || (index > 0 && phrase.link === 'stop'),
  );
  return end < 0 ? queue.length : end;
}

/** The list at the head of the queue is directly followed by what holds on it. */
function listHasOwnHours(queue: Phrase[]): boolean {
  const length = listLength(queue);
  const [next, further] = queue.slice(length, length + 2);
  return (
    next?.link === 'none' &&
    (next.kind === 'times' ||
      (next.kind === 'appointment' && further?.link !== 'none') ||
      (next.kind === 'closed' && further?.link !== 'none'))
  );
}

/**
 * Takes the list that completes what was just said. In "fermé le lundi, du
 * mardi au samedi 9h-19h" its end belongs to the hours that follow.
 */
function takeTrailingList(queue: Phrase[]): Phrase[] {
  const list = queue.slice(0, listLength(queue));
  const commas = list.flatMap(({link}, index) =>
    index > 0 && link === 'comma' ? index : [],
  );
  if (!listHasOwnHours(queue) || commas.length === 0) {
    return queue.splice(0, list.length);
  }
  ensure(commas.length === 1);
  return queue.splice(0, commas[0]);
}

function addToScope(scope: Scope, phrase: Phrase): void {
  if (phrase.kind === 'part') {
    ensure(!scope.part);
    scope.part = phrase.part;
  } else if (phrase.kind === 'days') {
    // "Lundi 25 décembre" and "les lundis fériés" are not lists.
    const {holiday, dates} = phrase.selector;
    ensure(
      phrase.link !== 'none' || scope.days.length === 0 || !(holiday || dates),
    );
    // "Lundi matin et jeudi 14h-17h" gives no hours for Monday.
    ensure(!scope.part || scope.days.length === 0);
    scope.days.push(phrase.selector);
  } else if (phrase.kind === 'season') {
    const earlier = scope.season?.dates ?? [];
    const {dates} = phrase.selector;
    ensure(!scope.season || (dates && earlier.length > 0));
    scope.season = dates ? {dates: [...earlier, ...dates]} : phrase.selector;
  }
}

/** "Le dimanche après-midi, le lundi et en août" is three scopes. */
function splitScopes(list: Phrase[]): Scope[] {
  ensure(list.length > 0);
  const scopes: Scope[] = [];
  for (const phrase of list) {
    const last = scopes[scopes.length - 1];
    const sameKind = {
      days: phrase.link === 'none' || !(last?.part || last?.season),
      season: phrase.link === 'none' || last?.season !== undefined,
      part: phrase.link === 'none',
    };
    if (last && sameKind[phrase.kind as keyof typeof sameKind]) {
      addToScope(last, phrase);
    } else {
      // In "lundi midi et soir" the second part is Monday's too.
      const scope = {days: phrase.kind === 'part' ? (last?.days ?? []) : []};
      addToScope(scope, phrase);
      scopes.push(scope);
    }
  }
  return scopes;
}

function takeSpans(queue: Phrase[]): Span[] | undefined {
  const [next] = queue;
  if (next?.kind === 'times' && next.link === 'none') {
    queue.shift();
    return next.spans;
  }
  return undefined;
}

function readExceptions(statement: Statement, queue: Phrase[]): void {
  ensure(statement.exceptions.length === 0);
  if (!statement.spans) {
    statement.exceptions = splitScopes(queue.splice(0, listLength(queue)));
    return;
  }
  statement.exceptions = splitScopes(takeTrailingList(queue));
  statement.exceptionSpans = takeSpans(queue);
  if (queue[0]?.kind === 'closed' && queue[1]?.link !== 'none') {
    queue.shift();
  }
}

/** "Fermé le lundi et en août", "fermé entre 12h et 14h". */
function readClosings(first: Statement, queue: Phrase[]): Statement[] {
  const scopes =
    isScope(queue[0]) && queue[0]?.link !== 'stop'
      ? splitScopes(takeTrailingList(queue))
      : [];
  const spans = takeSpans(queue);
  ensure(spans ? scopes.length <= 1 : scopes.length > 0);
  const closings = (scopes.length > 0 ? scopes : [{days: []}]).map(
    (scope): Statement => ({...first, ...scope, state: 'closed', spans}),
  );
  if (queue[0]?.kind === 'except') {
    queue.shift();
    const exceptions = splitScopes(takeTrailingList(queue));
    return closings.map(closing => ({...closing, exceptions}));
  }
  return closings;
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
  // What comes after the hours completes them, unless it has hours of its own.
  return next?.link === 'none'
    ? statement.days.length === 0 || !listHasOwnHours(queue)
    : !listHasOwnHours(queue) &&
        (statement.days.length === 0 ||
          (next?.kind === 'season' &&
            queue[listLength(queue)]?.kind !== 'times'));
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
      break;
    case 'closed':
      if (statement.spans || statement.state) {
        return false;
      }
      ensure(next.link === 'none' || next.link === 'stop');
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
    ensure(
      statement.spans || (statement.state && statement.state !== 'walkIn'),
    );
    statements.push(statement);
  }
  return statements;
}
