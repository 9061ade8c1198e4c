import {OTHER_CATEGORY} from '@village/contract/directory/categories';
import type {Entry} from '@village/contract/directory/entry';
import type {ChangedField} from '@village/contract/imports/imports';
import {wordsOf} from '@village/contract/text/fold';

import type {Values} from '../rows/candidate';

type Field = keyof Values;

/** Fields that only make sense together change together. */
const GROUPS = {
  name: ['name'],
  category: ['kind', 'category', 'trade'],
  description: ['description'],
  address: ['address'],
  position: ['lat', 'lng'],
  phone: ['phone'],
  email: ['email'],
  website: ['website'],
  socialLinks: ['socialLinks'],
  hours: ['hours'],
  howToJoin: ['howToJoin'],
  yearlyFee: ['yearlyFee'],
  rna: ['rna'],
  active: ['active'],
  credit: ['credit'],
  dissolved: ['dissolved'],
} satisfies Partial<Record<ChangedField, [Field, ...Field[]]>>;

export type Group = keyof typeof GROUPS;

export function groupsIn(values: Values): Group[] {
  return (Object.keys(GROUPS) as Group[]).filter(
    group => values[GROUPS[group][0]] !== undefined,
  );
}

export function pick(values: Values, groups: Group[]): Values {
  return Object.fromEntries(
    groups.flatMap(group => GROUPS[group]).map(field => [field, values[field]]),
  );
}

export function isEqual(group: Group, a: Values, b: Values): boolean {
  return GROUPS[group].every(
    field =>
      a[field] === b[field] ||
      (Array.isArray(a[field]) && String(a[field]) === String(b[field])),
  );
}

/** Spacing, rounding and a change to all capitals come from the software, not the typist. */
function saysNothingNew(incoming: unknown, held: unknown): boolean {
  if (typeof incoming === 'number' && typeof held === 'number') {
    return Math.abs(incoming - held) < 1e-6;
  }
  if (typeof incoming !== 'string' || typeof held !== 'string') {
    return String(incoming) === String(held);
  }
  const isOneCase =
    incoming === incoming.toUpperCase() || incoming === incoming.toLowerCase();
  const bare = (text: string) =>
    (isOneCase && wordsOf(text).join(' ')) || text.replace(/[\s,]+/g, ' ');
  return incoming === held || bare(incoming) === bare(held);
}

function isBlank(group: Group, entry: Entry): boolean {
  if (group === 'category') {
    return entry.category === OTHER_CATEGORY[entry.kind] && !entry.trade;
  }
  const value = entry[GROUPS[group][0]];
  return value === null || String(value) === '';
}

/** Whether a person set, cleared or vouched for this part of the entry. */
function isEdited(group: Group, entry: Entry, written: Values): boolean {
  if (group === 'hours' && entry.hoursConfirmedAt) {
    return true;
  }
  return written[GROUPS[group][0]] === undefined
    ? group !== 'dissolved' && !isBlank(group, entry)
    : !isEqual(group, entry, written);
}

/** Sorts what a row brings into changes to make and edits to respect. */
export function merge(
  entry: Entry,
  incoming: Values,
  {written, given}: {written: Values; given: Values},
): {changed: Group[]; kept: Group[]} {
  const repeats = (group: Group, held: Values) =>
    GROUPS[group].every(field => saysNothingNew(incoming[field], held[field]));
  const news = groupsIn(incoming).filter(
    group => !repeats(group, given) && !repeats(group, entry),
  );
  const changed = news.filter(group =>
    group === 'credit' ? !entry.credit : !isEdited(group, entry, written),
  );
  return {
    changed,
    kept: news.filter(group => group !== 'credit' && !changed.includes(group)),
  };
}
