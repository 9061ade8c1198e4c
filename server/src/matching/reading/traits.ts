import type {Subject} from '@village/contract/lostfound/details';
import {familyOf, type Trait} from '../lexicon/meaning';
import {isAccessory, isOtherThing} from './subject';
import type {Clause, Term} from './terms';

export type Traits = Partial<Record<Trait, string[]>>;
type Fact = [Trait, string];

const NUMBER_WORDS = 'deux trois quatre cinq six sept huit neuf'.split(' ');
const ENGLISH_NUMBERS = 'two three four five six seven eight nine'.split(' ');
const DENIABLE: Trait[] = ['collar', 'identified'];

function numberIn({text}: Term): number | undefined {
  const at = Math.max(
    NUMBER_WORDS.indexOf(text),
    ENGLISH_NUMBERS.indexOf(text),
  );
  if (at >= 0) {
    return at + 2;
  }
  return /^\d{1,2}$/.test(text) ? Number(text) : undefined;
}

/** "3 clés", "iPhone 13", "âgé de 4 mois". */
function numberFacts(clause: Clause, at: number, term: Term): Fact[] {
  const previous = clause[at - 1];
  const next = clause[at + 1];
  if (previous?.traits?.brand && /^[a-z]?\d\d?[a-z]?$/.test(term.text)) {
    return next?.subject ? [] : [['model', term.text]];
  }
  const number = numberIn(term);
  if (number === undefined || !next) {
    return [];
  }
  const counted = /^(petit|gros|grand)$/.test(next.text)
    ? clause[at + 2]
    : next;
  if (counted?.subject === 'keys' && /^(cle|key)/.test(counted.text)) {
    return [['count', String(number)]];
  }
  if (/^(depuis|y|for|since|fille|fils)$/.test(previous?.text ?? '')) {
    return [];
  }
  if (/^(mois|month)$/.test(next.text)) {
    return [['age', 'young']];
  }
  return /^(ans|year)/.test(next.text) && number > 1 ? [['age', 'grown']] : [];
}

function statedFacts(term: Term, subject: Subject | null): Fact[] {
  const facts = Object.entries(term.traits ?? {}) as Fact[];
  if (term.role === 'negated') {
    // "Non castré" is still a male.
    return facts.flatMap(([name, value]): Fact[] => {
      if (DENIABLE.includes(name)) {
        return [[name, 'no']];
      }
      return name === 'sex' ? [[name, value]] : [];
    });
  }
  if (term.role) {
    return [];
  }
  return isOtherThing(term, subject)
    ? facts.filter(([name]) => name === 'motif')
    : facts;
}

/** Keeps the most precise values: "berger" adds nothing to "berger allemand". */
function narrowest(values: string[]): string[] {
  return [...new Set(values)].filter(
    value => !values.some(other => other.startsWith(`${value}/`)),
  );
}

export function readTraits(
  clauses: Clause[],
  subject: Subject | null,
  isAnimal: boolean,
): Traits {
  const traits: Traits = {};
  for (const clause of clauses) {
    for (const [at, term] of clause.entries()) {
      // "Petite tache" is not the size of the cat, nor "6 ans" the age of a coat.
      const isOfPart =
        term.traits?.size && !term.subject && clause[at + 1]?.part;
      const counted = numberFacts(clause, at, term).filter(
        ([name]) => isAnimal === (name === 'age'),
      );
      const stated = (isOfPart ? [] : statedFacts(term, subject)).filter(
        ([name]) => name !== 'variety' || !isAccessory(clause, at),
      );
      for (const [name, value] of [...stated, ...counted]) {
        traits[name] = narrowest([...(traits[name] ?? []), value]);
      }
    }
  }
  const [named] = traits.variety ?? [];
  // A bracelet with its medal is a bracelet, but papers are lost several at a time.
  if (named && subject !== 'papers') {
    traits.variety = traits.variety?.filter(
      value => familyOf(value) === familyOf(named),
    );
  }
  return traits;
}
