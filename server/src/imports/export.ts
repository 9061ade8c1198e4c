import {CATEGORIES} from '@village/contract/directory/categories';
import type {Entry} from '@village/contract/directory/entry';
import {FIELD_LABELS} from '@village/contract/imports/fieldLabels';
import type {ColumnField} from '@village/contract/imports/imports';
import {formatPhone} from '@village/contract/validation/phone';

import type {Db} from '../db/tables';
import {toEntry} from '../entries/rows';
import {liveEntries} from '../entries/store';
import {mapPaced} from './pace';
import {guardCell} from './reading/cells';

const CREDITS = {osm: 'OpenStreetMap', rna: 'RNA'};

const COLUMNS: [ColumnField, (entry: Entry) => string | number | null][] = [
  ['name', entry => entry.name],
  ['kind', entry => (entry.kind === 'merchant' ? 'Commerce' : 'Association')],
  ['category', entry => CATEGORIES[entry.category].label.fr],
  ['trade', entry => entry.trade],
  ['address', entry => entry.address],
  ['phone', entry => entry.phone && formatPhone(entry.phone)],
  ['email', entry => entry.email],
  ['website', entry => entry.website],
  ['socialLinks', entry => entry.socialLinks.join(' ')],
  ['hours', entry => entry.hours],
  ['description', entry => entry.description],
  ['howToJoin', entry => entry.howToJoin],
  ['yearlyFee', entry => entry.yearlyFee],
  ['rna', entry => entry.rna],
  ['lat', entry => entry.lat],
  ['lng', entry => entry.lng],
  ['active', entry => (entry.active ? 'oui' : 'non')],
  ['credit', entry => entry.credit && CREDITS[entry.credit]],
  ['id', entry => entry.id],
];

function cellOf(value: string | number | null): string {
  return typeof value === 'number'
    ? String(value).replace('.', ',')
    : guardCell(value ?? '');
}

/** As French Excel expects: a byte-order mark, semicolons and decimal commas. */
export async function exportDirectory(
  db: Db,
  village: string,
): Promise<string> {
  const {default: Papa} = await import('papaparse');
  const rows = await liveEntries(db, village).selectAll().execute();
  const {compare} = new Intl.Collator('fr');
  rows.sort((a, b) => compare(b.kind, a.kind) || compare(a.name, b.name));

  const lineOf = (cells: string[]) =>
    `${Papa.unparse([cells], {delimiter: ';'})}\r\n`;
  const lines = await mapPaced(rows, row => {
    const entry = toEntry(row);
    return lineOf(COLUMNS.map(([, read]) => cellOf(read(entry))));
  });
  const header = lineOf(COLUMNS.map(([field]) => FIELD_LABELS[field].fr));
  return `\ufeff${header}${lines.join('')}`;
}
