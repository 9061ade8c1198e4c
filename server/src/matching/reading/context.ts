import type {Cue} from '../lexicon/meaning';
import type {Clause, Term} from './terms';

const REACH = 3;

function setRole(terms: (Term | undefined)[], role: Term['role']): void {
  for (const term of terms) {
    if (term) {
      term.role ??= role;
    }
  }
}

/** The terms up to the first that fails the test. */
function leading(terms: Term[], test: (term: Term, at: number) => boolean) {
  const end = terms.findIndex((term, at) => !test(term, at));
  return end < 0 ? terms : terms.slice(0, end);
}

/** A noun with the colours and features that follow it: "mon chien noir". */
function nounGroup(terms: Term[]): Term[] {
  const start = terms.findIndex(term => term.subject ?? term.traits?.motif);
  return start < 0 || terms.slice(0, start).some(term => term.cue === 'filler')
    ? []
    : leading(terms.slice(start), (term, at) => at === 0 || !!term.colour);
}

const RULES: Partial<Record<Cue, (following: Term[]) => void>> = {
  // "sans tache blanche", "pas vu de collier", but not "pas farouche collier rouge".
  negation: following => {
    const skipped = leading(following, ({text}) =>
      /^(vu|porte|encore|son)$/.test(text),
    );
    const [first, ...rest] = following.slice(skipped.length);
    if (first && !first.cue) {
      const colours = first.part ? leading(rest, term => !!term.colour) : [];
      setRole([first, ...colours.slice(0, first.mark ? 1 : 0)], 'negated');
    }
  },
  doubt: following => setRole(following, 'ignored'),
  // "rue du Chat noir", but not the second half of "rue Pasteur chat noir".
  place: following =>
    setRole(
      leading(
        following.slice(0, REACH),
        (term, at) =>
          !term.cue && (at === 0 || !term.known || (at === 1 && !!term.colour)),
      ),
      'place',
    ),
  name: following =>
    setRole(
      leading(
        following.filter(({text}) => text !== 'et').slice(0, REACH),
        (term, at) =>
          !term.cue &&
          (!term.known || term.capitalised || (at === 0 && !!term.nameLike)),
      ),
      'name',
    ),
  // "devant le portail vert"
  scenery: ([next]) => setRole(next?.colour ? [next] : [], 'ignored'),
  aside: following => {
    if (following[0]?.cue === 'possessive' || following[0]?.subject) {
      setRole(nounGroup(following), 'aside');
    }
  },
};

/** "Perdu à vélo", "tombé de ma poussette", "un compteur de vélo": not what was lost. */
function isRidden({text, after}: Term, before: Term[]): boolean {
  if (!/^(velo|vtt|trottinette|scooter|poussette)$/.test(text)) {
    return false;
  }
  const previous = before.findLast(({cue}) => cue !== 'possessive');
  return (
    /^(a|en)$/.test(after) ||
    previous?.text === 'tombe' ||
    (after === 'de' && previous?.known === false)
  );
}

/** Gives their role to the terms that a cue governs. A finder's "mon chien" is not the find. */
export function applyContext(clause: Clause, byFinder: boolean): void {
  for (const [at, term] of clause.entries()) {
    if (term.nameLike && term.capitalised) {
      term.role ??= 'name';
    }
    if (isRidden(term, clause.slice(0, at))) {
      term.role ??= 'ignored';
    }
    const next = clause[at + 1];
    if (term.bearsName && next?.capitalised && !next.known) {
      next.role ??= 'name';
    }
    if (!term.cue || term.role) {
      continue;
    }
    const following = clause.slice(at + 1, at + 9);
    if (term.cue === 'possessive' && byFinder) {
      setRole(nounGroup(following), 'aside');
    }
    RULES[term.cue]?.(following);
  }
}
