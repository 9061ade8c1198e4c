import {ensure} from '../scanner';
import type {Selector} from '../schedule';
import type {DayPart, Phrase} from './phrases';

/** Days, a season or a part of the day, in any mix: "le lundi matin en août". */
export interface Scope {
  days: Selector[];
  season?: Selector;
  part?: DayPart;
}

export const isScope = (phrase?: Phrase) =>
  phrase?.kind === 'days' ||
  phrase?.kind === 'season' ||
  phrase?.kind === 'part';

/** How many phrases at the head of the queue form one list of days. */
export function listLength(queue: Phrase[]): number {
  const end = queue.findIndex(
    (phrase, index) =>
      !isScope(phrase) || (index > 0 && phrase.link === 'stop'),
  );
  return end < 0 ? queue.length : end;
}

/** The list at the head of the queue is directly followed by what holds on it. */
export function listHasOwnHours(queue: Phrase[]): boolean {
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
export function takeTrailingList(queue: Phrase[]): Phrase[] {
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

export function addToScope(scope: Scope, phrase: Phrase): void {
  if (phrase.kind === 'part') {
    ensure(!scope.part);
    scope.part = phrase.part;
  } else if (phrase.kind === 'days') {
    // "Lundi 25 décembre" and "les lundis fériés" are not lists.
    const {holiday, dates} = phrase.selector;
    ensure(
      phrase.link !== 'none' || scope.days.length === 0 || !(holiday || dates),
    );
    scope.days.push(phrase.selector);
  } else if (phrase.kind === 'season') {
    const earlier = scope.season?.dates ?? [];
    const {dates} = phrase.selector;
    ensure(!scope.season || (dates && earlier.length > 0));
    scope.season = dates ? {dates: [...earlier, ...dates]} : phrase.selector;
  }
}

/** "Le dimanche après-midi, le lundi et en août" is three scopes. */
export function splitScopes(list: Phrase[]): Scope[] {
  ensure(list.length > 0);
  const scopes: Scope[] = [];
  for (const phrase of list) {
    const last = scopes[scopes.length - 1];
    const sameKind = {
      days:
        phrase.link === 'none'
          ? !(last?.part && last.days.length > 0)
          : !(last?.part || last?.season),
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
