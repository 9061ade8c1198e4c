import type {Subject} from '@village/contract/lostfound/details';
import {familyOf} from '../lexicon/meaning';
import type {Clause, Term} from './terms';

const MOST_COMPANIONS = 3;

export interface Mention {
  subject: Subject;
  /** The stretches of the text that speak of it. */
  clauses: Clause[];
  variety?: string;
}

function varietyOf({traits}: Term): string | undefined {
  return traits?.variety && familyOf(traits.variety);
}

/**
 * The other things that a report names: the wallet in a bag, the scarf lost
 * with a cap. Each owns the words up to the next thing named in its clause.
 */
export function readCompanions(
  clauses: Clause[],
  subject: Subject | null,
  variety: string | undefined,
): Mention[] {
  const main = subject && {subject, variety: variety && familyOf(variety)};
  const mentions: Mention[] = main ? [{...main, clauses: []}] : [];
  for (const clause of clauses) {
    let stretch: Clause = [];
    for (const term of clause) {
      if (term.subject && !term.role) {
        const named = {subject: term.subject, variety: varietyOf(term)};
        const known = mentions.find(
          it =>
            it.subject === named.subject &&
            (!it.variety || !named.variety || it.variety === named.variety),
        );
        stretch = [];
        if (known) {
          known.clauses.push(stretch);
        } else {
          mentions.push({...named, clauses: [stretch]});
        }
      }
      stretch.push(term);
    }
  }
  return mentions.slice(main ? 1 : 0).slice(0, MOST_COMPANIONS);
}
