import type {Entry, EntryKind} from '@village/contract/directory/entry';
import {FIELD_LABELS} from '@village/contract/imports/fieldLabels';
import type {RowAction} from '@village/contract/imports/imports';
import type {Localised} from '@village/contract/language';

import {SKIPS, WARNINGS} from '../notes';
import type {Values} from '../rows/candidate';
import {type Known, type Memory, NO_MEMORY} from './known';
import {type Keyed, mainKey} from './match';
import {type Group, merge, pick} from './merge';

/** What one row does. */
export interface Step {
  row: Keyed;
  action: RowAction;
  known?: Known;
  /** What is written: the whole of a new entry, or an update's changes. */
  values: Values;
  changed: Group[];
  /** What to remember afterwards. */
  memory?: Memory;
  reason?: Localised;
  warnings: Localised[];
  /** Some of its contact details wait for the operator's consent. */
  withheld: boolean;
}

export function skip(row: Keyed, reason: Localised): Step {
  const nothing = {values: {}, changed: [], warnings: [], withheld: false};
  return {row, action: 'skip', reason, ...nothing};
}

/** A club's address, position, mobile and e-mail are often a volunteer's own. */
function publishable(row: Keyed, kind: EntryKind, withContacts: boolean) {
  if (kind === 'merchant' || withContacts) {
    return {values: row.values, withheld: false};
  }
  const {address, lat, lng: _lng, email, phone, ...values} = row.values;
  return {
    values: row.landline ? {...values, phone: row.landline} : values,
    withheld: Boolean(address ?? email ?? lat) || phone !== row.landline,
  };
}

function remember(
  row: Keyed,
  before: Memory,
  given: Values,
  written: Values,
): Memory {
  const key = mainKey(row);
  return {
    keys: [...new Set([...before.keys, ...row.ids, row.place, row.named])],
    written: {...before.written, ...written},
    given: {...before.given, [key]: {...before.given[key], ...given}},
  };
}

export function create(row: Keyed, withContacts: boolean): Step {
  const {values: given, withheld} = publishable(row, row.kind, withContacts);
  const values = {
    kind: row.kind,
    category: row.category,
    trade: null,
    ...given,
  };
  return {
    row,
    action: 'create',
    values,
    changed: [],
    memory: remember(row, NO_MEMORY, given, {active: true, ...values}),
    warnings: row.warnings,
    withheld,
  };
}

/** A guessed kind never overrides the entry's, nor does the category read under it. */
function underKindOf(entry: Entry, row: Keyed, values: Values): Values {
  if (row.kind === entry.kind) {
    return values;
  }
  const {kind: _kind, category: _category, trade = null, ...others} = values;
  return row.kindIsStated
    ? {...others, kind: row.kind, category: row.category, trade}
    : others;
}

function incomingFor(entry: Entry, row: Keyed, withContacts: boolean) {
  if (row.closed) {
    return {values: {dissolved: true}, withheld: false};
  }
  const kind =
    row.kindIsStated && row.kind === 'association' ? row.kind : entry.kind;
  const {values, withheld} = publishable(row, kind, withContacts);
  // A landline stands in for a withheld mobile, not for one already published.
  const isPublished = entry.phone === row.values.phone;
  return {
    values: {
      ...underKindOf(entry, row, values),
      ...(isPublished && {phone: entry.phone}),
      ...(row.isRegistered && {dissolved: false}),
    },
    withheld,
  };
}

export function update(row: Keyed, known: Known, withContacts: boolean): Step {
  const {entry} = known;
  if (!entry || known.deleted) {
    return skip(row, SKIPS.deleted);
  }
  if (row.closed && entry.kind !== 'association') {
    return skip(row, SKIPS.closed);
  }
  const memory = known.memory ?? NO_MEMORY;
  const {values: incoming, withheld} = incomingFor(entry, row, withContacts);
  const {changed, kept} = merge(entry, incoming, {
    written: memory.written,
    given: memory.given[mainKey(row)] ?? {},
  });
  const values = pick(incoming, changed);
  const warnings = row.closed ? [WARNINGS.dissolved] : [...row.warnings];
  if (kept.length > 0) {
    warnings.push(WARNINGS.keptEdits(kept.map(group => FIELD_LABELS[group])));
  }
  return {
    row,
    action: changed.length > 0 ? 'update' : 'unchanged',
    known,
    values,
    changed,
    memory: remember(row, memory, incoming, values),
    warnings,
    withheld,
  };
}
