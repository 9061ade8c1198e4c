import {normaliseChip} from '@village/contract/lostfound/chip';
import type {Colour, Subject} from '@village/contract/lostfound/details';
import {findChips, hideChips} from './chip';
import {LEXICONS} from './lexicon/lexicon';
import {readColours} from './reading/colours';
import {readCompanions} from './reading/companions';
import {applyContext} from './reading/context';
import {readSubject} from './reading/subject';
import {clausesOf, type Clause} from './reading/terms';
import {readTraits, type Traits} from './reading/traits';
import {readMarks, readNames, readPlace, readWords} from './reading/words';

export interface ReportText {
  kind?: 'lost' | 'found';
  category: 'animal' | 'object';
  title: string;
  description: string;
  place: string;
  subject?: Subject | null;
  colours?: readonly Colour[] | null;
  chip?: string | null;
}

/** What one animal or object looks like. */
export interface Looks {
  subject: Subject | null;
  colours: Colour[];
  patches: Colour[];
  accessory: Colour[];
  traits: Traits;
  marks: string[];
}

/** All that matching needs of a report, as plain JSON. Private: it holds the chip. */
export interface MatchProfile extends Looks {
  category: ReportText['category'];
  chips: string[];
  /** The other objects named, when there are any. */
  companions?: Looks[];
  names: string[];
  words: string[];
  /** The title's own words, which name a subject that the lexicon lacks. */
  headline: string[];
  place: string[];
}

function looksOf(
  clauses: Clause[],
  subject: Subject | null,
  isAnimal: boolean,
  chosenColours?: ReportText['colours'],
): Looks {
  const colours = readColours(clauses, subject);
  const main = chosenColours?.length ? [...chosenColours] : colours.main;
  return {
    subject,
    colours: main,
    patches: [...new Set([...colours.patches, ...colours.main])].filter(
      colour => !main.includes(colour),
    ),
    accessory: colours.accessory,
    traits: {
      ...readTraits(clauses, subject, isAnimal),
      ...(colours.eyes.length > 0 && {eyes: colours.eyes}),
    },
    marks: [...readMarks(clauses, subject, isAnimal), ...colours.marks],
  };
}

const isVague = (subject: Subject) => subject.startsWith('other');

export function profileOf(report: ReportText): MatchProfile {
  const {category, chip} = report;
  const isAnimal = category === 'animal';
  const read = (text: string) =>
    clausesOf(hideChips(text, chip), LEXICONS[category]);
  const title = read(report.title);
  const clauses = [...title, ...read(report.description)];
  for (const clause of clauses) {
    applyContext(clause, report.kind === 'found');
  }

  const chosen = report.subject && !isVague(report.subject) && report.subject;
  const headline = readWords(title);
  const subject =
    chosen || readSubject(clauses, !isAnimal && headline.length > 0);
  const looks = looksOf(clauses, subject, isAnimal, report.colours);
  const companions = isAnimal
    ? []
    : readCompanions(clauses, subject, looks.traits.variety?.[0]).map(it =>
        looksOf(it.clauses, it.subject, false),
      );
  const chips = [
    normaliseChip(chip ?? ''),
    ...findChips(`${report.title}\n${report.description}`),
  ].filter(Boolean);

  return {
    ...looks,
    category,
    chips: [...new Set(chips)],
    traits: {
      ...looks.traits,
      ...(isAnimal && chips.length > 0 && {identified: ['yes']}),
    },
    ...(companions.length > 0 && {companions}),
    names: readNames(clauses),
    words: readWords(clauses),
    headline,
    place: readPlace(read(report.place), clauses),
  };
}
