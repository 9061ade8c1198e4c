import {
  CATEGORIES,
  CATEGORY_IDS,
  type CategoryId,
} from '../directory/categories';
import {GROUP_LABELS, type GroupId} from '../directory/categoryGroups';
import {categoriesInLabel} from '../directory/categoryFromLabel';
import type {Entry} from '../directory/entry';
import {NARROW_NEEDS} from '../directory/vocabulary/narrowTrades';
import {VOCABULARY} from '../directory/vocabulary/vocabulary';
import {TITLE_WEIGHT, type WeightedText} from './postings';
import {phraseOf, readQuery} from './query';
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

export function categoryTexts(id: CategoryId): WeightedText[] {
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

const needsByTrade = Object.entries(NARROW_NEEDS).map(([trade, needs]) => ({
  key: ` ${termsOf(trade).join(' ')} `,
  needs,
}));

/** A "Bar tabac" also sells cigarettes, and a "Podologue" sees to feet. */
function tradeTexts({trade, kind, category}: Entry): WeightedText[] {
  if (!trade || kind !== 'merchant') {
    return [];
  }
  const key = ` ${termsOf(trade).join(' ')} `;
  const sidelines = categoriesInLabel(trade, kind)
    .filter(id => id !== category)
    .flatMap(id => CATEGORY_TEXTS.get(id) ?? [])
    .map(text => ({...text, weight: Math.min(text.weight, WEIGHTS.need)}));
  const narrow = needsByTrade
    .filter(it => key.includes(it.key))
    .map(({needs}) => ({text: needs, weight: WEIGHTS.need, borrowed: true}));
  return [...sidelines, ...narrow];
}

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
    ...tradeTexts(entry),
  ];
}

let lexicon: Set<string> | undefined;

/** The terms and names of every category, whether or not a village has such an entry. */
export function entryLexicon(): Set<string> {
  lexicon ??= new Set(
    CATEGORY_IDS.flatMap(id => {
      const {fr, en} = CATEGORIES[id].label;
      const {names, needs, sorts = ''} = VOCABULARY[id];
      const titles = [fr, en, names, sorts].join(',');
      return [
        ...termsOf(`${titles} ${needs}`),
        ...titles.split(',').map(it => phraseOf(readQuery(it).required)),
      ];
    })
      .concat(termsOf(Object.values(NARROW_NEEDS).join(' ')))
      .filter(term => term.length > 2),
  );
  return lexicon;
}
