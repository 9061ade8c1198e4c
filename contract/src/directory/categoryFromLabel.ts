import {termsOf} from '../search/terms';
import {
  CATEGORIES,
  OTHER_CATEGORY,
  categoriesOf,
  type CategoryId,
} from './categories';
import type {EntryKind} from './entry';
import {VOCABULARY} from './vocabulary/vocabulary';

const LONGEST_NAME_WORDS = 5;

const keyOf = (text: string) => termsOf(text).join(' ');

function ownLabels(id: CategoryId): string[] {
  const {fr, en} = CATEGORIES[id].label;
  return [id, fr, en];
}

/** Every name of a kind's categories. A label wins over another's synonym. */
function namesOf(kind: EntryKind): Map<string, CategoryId> {
  const names = new Map<string, CategoryId>();
  const sources = [
    ownLabels,
    (id: CategoryId) => ownLabels(id).flatMap(label => label.split(',')),
    (id: CategoryId) => VOCABULARY[id].names.split(','),
    (id: CategoryId) => VOCABULARY[id].sorts?.split(',') ?? [],
  ];
  for (const source of sources) {
    for (const {id} of categoriesOf(kind)) {
      for (const key of source(id).map(keyOf).filter(Boolean)) {
        names.set(key, names.get(key) ?? id);
      }
    }
  }
  return names;
}

const namesByKind: Partial<Record<EntryKind, Map<string, CategoryId>>> = {};

/** Each category that a text names, with the word before its name. */
function mentionsIn(terms: string[], kind: EntryKind) {
  const names = (namesByKind[kind] ??= namesOf(kind));
  const mentions: {id: CategoryId; after?: string}[] = [];
  for (let start = 0; start < terms.length; start++) {
    for (let length = LONGEST_NAME_WORDS; length > 0; length--) {
      const id = names.get(terms.slice(start, start + length).join(' '));
      if (id) {
        mentions.push({id, after: terms[start - 1]});
        start += length - 1;
        break;
      }
    }
  }
  return mentions;
}

/** The trades that a label lists: "Bar tabac" has two, "Peintre en bâtiment" one. */
export function categoriesInLabel(text: string, kind: EntryKind): CategoryId[] {
  return mentionsIn(termsOf(text), kind)
    .filter(({after = ''}) => !/^(?:de?|du|des|en|a|pour)$/.test(after))
    .map(({id}) => id);
}

/**
 * The category that an id or a typed label means, or null. In a longer text
 * the first trade named decides ("Boucherie traiteur" is a butcher), and a
 * vague word ("Magasin de vélos") only when nothing else does.
 */
export function categoryFromLabel(
  text: string,
  kind: EntryKind,
): CategoryId | null {
  const names = (namesByKind[kind] ??= namesOf(kind));
  const terms = termsOf(text);
  const named = mentionsIn(terms, kind).map(({id}) => id);
  return (
    names.get(terms.join(' ')) ??
    named.find(id => id !== OTHER_CATEGORY[kind]) ??
    named[0] ??
    null
  );
}

const SAYS_NOTHING = new Set(['', 'autre', 'diver', 'other']);

/**
 * The typed label as an entry's `trade` when it says something other than the
 * category's own label ("Bar tabac"), or else null. Capitals are toned down.
 */
export function tradeFromLabel(
  text: string,
  category: CategoryId,
): string | null {
  const key = keyOf(text);
  if (SAYS_NOTHING.has(key) || ownLabels(category).map(keyOf).includes(key)) {
    return null;
  }
  const typed = text.trim().replace(/\s+/g, ' ');
  const isShouted = typed.length > 5 && typed === typed.toUpperCase();
  const calm = isShouted ? typed.toLowerCase() : typed;
  return calm.charAt(0).toUpperCase() + calm.slice(1);
}
