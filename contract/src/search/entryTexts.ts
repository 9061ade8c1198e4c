import {
  CATEGORIES,
  CATEGORY_IDS,
  type CategoryId,
} from '../directory/categories';
import {GROUP_LABELS} from '../directory/categoryGroups';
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
  group: 3,
  description: 2.5,
  address: 2,
};

function categoryTexts(id: CategoryId): WeightedText[] {
  const {label, group} = CATEGORIES[id];
  if (group === 'other') {
    return [];
  }
  const {fr, en} = GROUP_LABELS[group];
  // A chip that lists two things would lend "restaurant" to every bar.
  const groupText = fr.includes(',') ? '' : `${fr} ${en}`;
  return [
    {text: `${label.fr} ${label.en}`, weight: WEIGHTS.label},
    {text: VOCABULARY[id].names, weight: WEIGHTS.otherName},
    {text: VOCABULARY[id].needs, weight: WEIGHTS.need},
    {text: groupText, weight: WEIGHTS.group},
  ].map(text => ({...text, borrowed: true}));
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
