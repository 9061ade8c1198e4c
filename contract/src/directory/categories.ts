import type {Language, Localised} from '../language';
import {ASSOCIATION_CATEGORIES} from './associationCategories';
import type {GroupId} from './categoryGroups';
import type {EntryKind} from './entry';
import {MERCHANT_CATEGORIES} from './merchantCategories';

const ROWS = {...MERCHANT_CATEGORIES, ...ASSOCIATION_CATEGORIES};

/** Stored with each entry: an id may be added, never renamed or removed. */
export type CategoryId = keyof typeof ROWS;

export interface Category {
  id: CategoryId;
  kind: EntryKind;
  group: GroupId;
  icon: (typeof ROWS)[CategoryId][1];
  label: Localised;
}

export const CATEGORY_IDS = Object.keys(ROWS) as CategoryId[];

export const CATEGORIES = Object.fromEntries(
  CATEGORY_IDS.map((id): [CategoryId, Category] => {
    const [group, icon, fr, en] = ROWS[id];
    const kind = id in MERCHANT_CATEGORIES ? 'merchant' : 'association';
    return [id, {id, kind, group, icon, label: {fr, en}}];
  }),
) as Record<CategoryId, Category>;

export const OTHER_CATEGORY: Record<EntryKind, CategoryId> = {
  merchant: 'other',
  association: 'other-association',
};

export function categoriesOf(kind: EntryKind): Category[] {
  return Object.values(CATEGORIES).filter(category => category.kind === kind);
}

/** What an entry is said to be: its own words, or else its category's label. */
export function tradeLabel(
  entry: {category: CategoryId; trade: string | null},
  language: Language,
): string {
  return entry.trade ?? CATEGORIES[entry.category].label[language];
}
