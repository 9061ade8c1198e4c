import {ensure} from '../scanner';
import type {Span} from '../schedule';
import {isScope, listLength, splitScopes, takeTrailingList} from './lists';
import type {Phrase} from './phrases';
import type {Statement} from './statements';

function takeSpans(queue: Phrase[]): Span[] | undefined {
  const [next] = queue;
  if (next?.kind === 'times' && next.link === 'none') {
    queue.shift();
    return next.spans;
  }
  return undefined;
}

export function readExceptions(statement: Statement, queue: Phrase[]): void {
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
export function readClosings(first: Statement, queue: Phrase[]): Statement[] {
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
