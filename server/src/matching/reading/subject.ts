import type {Subject} from '@village/contract/lostfound/details';
import type {Clause, Term} from './terms';

/** Whether the term comes after "avec" or "dans": it goes with the subject, or holds it. */
export function isAccessory(clause: Clause, at: number): boolean {
  return clause
    .slice(Math.max(0, at - 2), at)
    .some(({cue}) => cue === 'with' || cue === 'in');
}

/** The first thing named, the title first; an aside only for want of better. */
export function readSubject(
  clauses: Clause[],
  titleNamesUnknown: boolean,
): Subject | null {
  const named = clauses.flatMap(clause =>
    clause.filter(
      (term, at) =>
        term.subject && !(titleNamesUnknown && isAccessory(clause, at)),
    ),
  );
  const first =
    named.find(term => !term.role) ?? named.find(term => term.role === 'aside');
  return first?.subject ?? null;
}

/** Another thing than the subject: the wallet in a bag, the dog that a cat fears. */
export function isOtherThing(term: Term, subject: Subject | null): boolean {
  return term.subject !== undefined && term.subject !== subject;
}
