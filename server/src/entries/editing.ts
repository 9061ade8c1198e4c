import {
  CATEGORIES,
  OTHER_CATEGORY,
} from '@village/contract/directory/categories';
import {
  categoryFromLabel,
  tradeFromLabel,
} from '@village/contract/directory/categoryFromLabel';
import type {
  Entry,
  EntryInput,
  EntryKind,
} from '@village/contract/directory/entry';

import {mustPublishFor, type Caller} from '../accounts/caller';
import type {Trx} from '../db/tables';
import {now} from '../db/values';
import {forbidden, invalid} from '../http/refusals';
import {attachPhoto} from '../photos/store';
import {newEntryRow, toEntry} from './rows';
import {insertEntries, requireEntry, updateEntry} from './store';

export const logoHolder = (id: string) => `entry:${id}`;

/** A label that says more than its category, or names none, is kept as the entry's trade. */
function readCategory(label: string, kind: EntryKind) {
  const category = categoryFromLabel(label, kind) ?? OTHER_CATEGORY[kind];
  return {
    category,
    trade: label in CATEGORIES ? null : tradeFromLabel(label, category),
  };
}

function checkPosition({lat = null, lng = null}: Partial<EntryInput>): void {
  if ((lat === null) !== (lng === null)) {
    throw invalid(lat === null ? 'lat' : 'lng', {
      fr: 'Une position demande une latitude et une longitude.',
      en: 'A position needs both a latitude and a longitude.',
    });
  }
}

function attachLogo(
  trx: Trx,
  {id, village}: Pick<Entry, 'id' | 'village'>,
  caller: Caller,
  url?: string | null,
) {
  return attachPhoto(
    trx,
    {village, holder: logoHolder(id), by: caller.id, field: 'logoUrl'},
    url,
  );
}

export async function createEntry(
  trx: Trx,
  village: string,
  caller: Caller,
  input: EntryInput,
): Promise<Entry> {
  checkPosition(input);
  const {category, trade} = readCategory(input.category, input.kind);
  const row = newEntryRow(village, {
    ...input,
    category,
    trade: input.trade ?? trade,
    hoursConfirmedAt: input.hours ? now() : null,
  });
  row.logoUrl = (await attachLogo(trx, row, caller, input.logoUrl)) ?? null;
  await insertEntries(trx, village, [row]);
  return toEntry(row);
}

export async function editEntry(
  trx: Trx,
  {village, id}: Pick<Entry, 'id' | 'village'>,
  caller: Caller,
  input: Partial<EntryInput>,
): Promise<Entry> {
  const entry = await requireEntry(trx, village, id);
  mustPublishFor(caller, id);
  const edited = {...entry, ...input};
  if (
    !caller.isOperator &&
    (edited.kind !== entry.kind || edited.active !== entry.active)
  ) {
    throw forbidden({
      fr: 'Seule la mairie peut masquer une fiche ou changer son type.',
      en: 'Only the town hall can hide an entry or change its kind.',
    });
  }
  checkPosition(edited);
  const {category, trade} = readCategory(edited.category, edited.kind);
  // A trade worded for the old category would mislabel the new one.
  const typedTrade = category === entry.category ? (trade ?? undefined) : trade;
  return updateEntry(trx, id, {
    ...input,
    category,
    trade: input.trade === undefined ? typedTrade : input.trade,
    logoUrl: await attachLogo(trx, entry, caller, input.logoUrl),
    ...(edited.hours !== entry.hours && {
      hoursConfirmedAt: edited.hours ? now() : null,
    }),
  });
}
