import {writeCoordinates} from '@village/contract/directory/coordinates';
import type {
  Entry,
  EntryInput,
  EntryKind,
} from '@village/contract/directory/entry';
import {entrySchema} from '@village/contract/directory/schemas';
import {clearable} from '@village/contract/validation/fields';
import {formatPhone} from '@village/contract/validation/phone';
import type {Position} from '@village/contract/villages/distance';

import {pastedPosition} from '../../../common/forms/position';

/** An entry as its form holds it: the position and the links are typed text. */
export function valuesOf(entry: Partial<Entry> & {kind: EntryKind}) {
  const {lat = null, lng = null} = entry;
  return {
    kind: entry.kind,
    name: entry.name ?? '',
    category: (entry.category ?? '') as string,
    trade: entry.trade ?? '',
    description: entry.description ?? '',
    logoUrl: entry.logoUrl ?? null,
    phone: formatPhone(entry.phone ?? ''),
    email: entry.email ?? '',
    website: entry.website ?? '',
    socialLinks: entry.socialLinks?.join('\n') ?? '',
    address: entry.address ?? '',
    position: lat === null || lng === null ? '' : writeCoordinates({lat, lng}),
    hours: entry.hours ?? null,
    dropOffPoint: entry.dropOffPoint ?? false,
    active: entry.active ?? true,
  };
}

export type EntryValues = ReturnType<typeof valuesOf>;

export type CheckedEntry = EntryInput & {position: Position | null};

export const entryFormSchema = entrySchema.append<CheckedEntry>({
  position: clearable(pastedPosition),
});

export function inputOf(values: EntryValues) {
  return {...values, socialLinks: values.socialLinks.match(/\S+/g) ?? []};
}

export function bodyOf<Fields extends Partial<CheckedEntry>>({
  position: point,
  ...fields
}: Fields) {
  return point === undefined
    ? fields
    : {...fields, lat: point?.lat ?? null, lng: point?.lng ?? null};
}

/**
 * Only what was edited, so that a form left open undoes nobody else's change.
 * The trade goes with its category, which alone would make the server drop it.
 */
export function editedOf(
  checked: CheckedEntry,
  values: EntryValues,
  before: EntryValues,
): Partial<CheckedEntry> {
  const isEdited = (name: keyof EntryValues) => values[name] !== before[name];
  return Object.fromEntries(
    Object.entries(checked).filter(
      ([name]) =>
        isEdited(name as keyof EntryValues) ||
        (name === 'trade' && isEdited('category')),
    ),
  );
}
