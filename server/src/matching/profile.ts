import {normaliseChip} from '@village/contract/lostfound/chip';
import type {Colour, Subject} from '@village/contract/lostfound/details';
import {findChips, hideChips} from './chip';
import {LEXICONS} from './lexicon/lexicon';
import {readColours} from './reading/colours';
import {applyContext} from './reading/context';
import {readSubject} from './reading/subject';
import {clausesOf} from './reading/terms';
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

/** All that matching needs of a report, as plain JSON. Private: it holds the chip. */
export interface MatchProfile {
  category: ReportText['category'];
  subject: Subject | null;
  chips: string[];
  colours: Colour[];
  patches: Colour[];
  accessory: Colour[];
  traits: Traits;
  marks: string[];
  names: string[];
  words: string[];
  /** The title's own words, which name a subject that the lexicon lacks. */
  headline: string[];
  place: string[];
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
  const colours = readColours(clauses, subject);
  const main = report.colours?.length ? [...report.colours] : colours.main;
  const chips = [
    normaliseChip(chip ?? ''),
    ...findChips(`${report.title}\n${report.description}`),
  ].filter(Boolean);

  return {
    category,
    subject,
    chips: [...new Set(chips)],
    colours: main,
    patches: [...new Set([...colours.patches, ...colours.main])].filter(
      colour => !main.includes(colour),
    ),
    accessory: colours.accessory,
    traits: {
      ...readTraits(clauses, subject, isAnimal),
      ...(colours.eyes.length > 0 && {eyes: colours.eyes}),
      ...(isAnimal && chips.length > 0 && {identified: ['yes']}),
    },
    marks: [...readMarks(clauses, subject, isAnimal), ...colours.marks],
    names: readNames(clauses),
    words: readWords(clauses),
    headline,
    place: readPlace(read(report.place), clauses),
  };
}
