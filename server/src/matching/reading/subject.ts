import type {Subject} from '@village/contract/lostfound/details';
import type {Clause, Term} from './terms';

/** The first thing named, the title first; an aside only for want of better. */
export function readSubject(clauses: Clause[]): Subject | null {
  const named = clauses.flat().filter(term => term.subject);
  const first =
    named.find(term => !term.role) ?? named.find(term => term.role === 'aside');
  return first?.subject ?? null;
}

/** Another thing than the subject: the wallet in a bag, the dog that a cat fears. */
export function isOtherThing(term: Term, subject: Subject | null): boolean {
  return term.subject !== undefined && term.subject !== subject;
}
