import {
  CATEGORIES,
  CATEGORY_IDS,
  type CategoryId,
} from '../directory/categories';
import {GROUP_LABELS, type GroupId} from '../directory/categoryGroups';
import type {Entry} from '../directory/entry';
import {VOCABULARY} from '../directory/vocabulary/vocabulary';
import {TITLE_WEIGHT, type WeightedText} from './postings';
import {termsOf} from './terms';

const WEIGHTS = {
  name: TITLE_WEIGHT,
  trade: 8,
  activity: 8,
  label: 7,
  otherName: 5,
  need: 4,
  /** "Maison" alone says little of a "maison de la presse". */
  partOfName: 3.5,
  group: 3,
  description: 2.5,
  address: 2,
};

/** The chips whose label holds for each of their entries, as "Santé" does. */
const SEARCHED_GROUPS: GroupId[] = [
  'food',
  'health',
  'trades',
  'beauty',
  'sport',
  'culture',
  'solidarity',
  'nature',
];

function categoryTexts(id: CategoryId): WeightedText[] {
  const {label, group} = CATEGORIES[id];
  if (group === 'other') {
    return [];
  }
  const names = VOCABULARY[id].names.split(', ');
  const isPhrase = (name: string) => name.includes(' ');
  const groupLabels = SEARCHED_GROUPS.includes(group)
    ? Object.values(GROUP_LABELS[group])
    : [];
  const texts: [string[], number][] = [
    [Object.values(label), WEIGHTS.label],
    [names.filter(name => !isPhrase(name)), WEIGHTS.otherName],
    [[VOCABULARY[id].needs], WEIGHTS.need],
    [names.filter(isPhrase), WEIGHTS.partOfName],
    [groupLabels, WEIGHTS.group],
  ];
  return texts.map(([parts, weight]) => ({
    text: parts.join(' '),
    weight,
    borrowed: true,
  }));
}

const CATEGORY_TEXTS = new Map(CATEGORY_IDS.map(id => [id, categoryTexts(id)]));

export function entryTexts(entry: Entry): WeightedText[] {
  return [
    {text: entry.name, weight: WEIGHTS.name},
    {text: entry.trade ?? '', weight: WEIGHTS.trade},
    {text: entry.description, weight: WEIGHTS.description},
    {text: entry.address, weight: WEIGHTS.address},
    ...entry.activities.map(({name}) => ({
      text: name,
      weight: WEIGHTS.activity,
    })),
    ...(CATEGORY_TEXTS.get(entry.category) ?? []),
  ];
}

let lexicon: Set<string> | undefined;

/** The terms of every category, whether or not a village has such an entry. */
export function entryLexicon(): Set<string> {
  lexicon ??= new Set(
    CATEGORY_IDS.flatMap(id => {
      const {fr, en} = CATEGORIES[id].label;
      return termsOf([fr, en, ...Object.values(VOCABULARY[id])].join(' '));
    }).filter(term => term.length > 2),
  );
  return lexicon;
}
