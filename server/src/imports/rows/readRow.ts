import type {EntryKind} from '@village/contract/directory/entry';
import {fold} from '@village/contract/text/fold';
import type {Position} from '@village/contract/villages/distance';

import {WARNINGS} from '../notes';
import type {Layout} from '../table';
import {readAddress} from './address';
import type {Candidate, Values} from './candidate';
import {classByLabels, classByRnaObject} from './category';
import {accepted, fitted} from './checked';
import {readHoursText} from './hours';
import {idsOf} from './identity';
import {kindInCell, saysAssociation} from './kind';
import {readEmail, readLinks} from './links';
import {readPhones} from './phones';
import {readPosition} from './position';
import {capitalised, isShouted, readableTitle} from './readableTitle';
import {oneLine, type RowCells} from './RowCells';

export interface RowSetting {
  layout: Layout;
  village: Position;
  chosenKind: EntryKind | undefined;
  sheetKind: EntryKind | null;
  /** Of the part of the list that the row is in, or empty. */
  heading: string;
}

const CLOSED_WORDS =
  /^(?:dissou|supprim|ferme|cesse|radie|inacti|closed|dissolved)/;

/** Registers give a letter, in which only A means active. */
function isClosed(row: RowCells, layout: Layout): boolean {
  const status = fold(row.first('status'));
  return layout === 'list' ? CLOSED_WORDS.test(status) : /^[^a]/.test(status);
}

/** A club is never named after its president. */
function nameOf(row: RowCells, isClub: boolean): string {
  const person = `${row.first('firstName')} ${row.first('lastName')}`;
  const fallback = isClub && row.has('name') ? '' : person;
  return oneLine(row.first('name') || fallback).trim();
}

function descriptionOf(row: RowCells, layout: Layout): string {
  const text = row.first('description');
  return layout === 'list'
    ? text
    : capitalised(isShouted(text) ? text.toLowerCase() : text);
}

function rnaOf(row: RowCells, layout: Layout): string | undefined {
  const cell = row.first('rna');
  const rna = cell ? accepted('rna', cell.replace(/\s/g, '')) : undefined;
  return cell && !rna && layout === 'list' ? row.warn(WARNINGS.rna(cell)) : rna;
}

function creditOf(row: RowCells, layout: Layout, ids: string[]) {
  const said = fold(row.first('credit'));
  if (layout === 'rna' || said === 'rna') {
    return 'rna';
  }
  return said === 'openstreetmap' || ids.some(id => id.startsWith('osm:'))
    ? 'osm'
    : undefined;
}

function isVisible(row: RowCells): boolean | undefined {
  const cell = fold(row.first('active'));
  return cell ? !/^(?:non?|n|0|false|faux)$/.test(cell) : undefined;
}

export function readRow(
  row: RowCells,
  {layout, village, chosenKind, sheetKind, heading}: RowSetting,
): Omit<Candidate, 'index' | 'isHeading'> {
  const tidy = layout === 'list' ? (text: string) => text : readableTitle;
  const rna = rnaOf(row, layout);
  const statedKind =
    layout === 'rna'
      ? 'association'
      : (kindInCell(row.first('kind')) ?? (rna ? 'association' : chosenKind));
  const title = tidy(nameOf(row, (statedKind ?? sheetKind) === 'association'));
  const name = fitted(row, 'name', title) ?? '';

  const registerId = layout === 'rna' && !rna ? row.first('rna') : '';
  const ids = idsOf(row, rna, registerId.replace(/^0+/, '').toUpperCase());
  const credit = creditOf(row, layout, ids);
  const kind =
    statedKind ??
    (saysAssociation(row) ? 'association' : (sheetKind ?? 'merchant'));
  const {category, trade, isStated} =
    layout === 'rna'
      ? classByRnaObject(row, {name, kind})
      : classByLabels(row, {name, kind, heading}, credit === 'osm');

  const {phone, landline} = readPhones(row);
  const values: Values = {
    ...(isStated && {kind, category, trade}),
    name,
    description: fitted(row, 'description', descriptionOf(row, layout)),
    address: fitted(row, 'address', readAddress(row, tidy)),
    ...readPosition(row, village),
    phone,
    email: readEmail(row),
    ...readLinks(row),
    hours: fitted(row, 'hours', readHoursText(row)),
    howToJoin: fitted(row, 'howToJoin', row.first('howToJoin')),
    yearlyFee: fitted(row, 'yearlyFee', row.first('yearlyFee')),
    rna,
    active: isVisible(row),
    credit,
  };
  return {
    name,
    ids,
    kind,
    kindIsStated: statedKind !== undefined,
    category,
    values: Object.fromEntries(
      Object.entries(values).filter(([, value]) => value !== undefined),
    ),
    landline,
    isRegistered: layout === 'rna',
    closed: isClosed(row, layout),
    warnings: row.warnings,
  };
}
