import {givesName, type ImportChoices} from '@village/contract/imports/imports';
import type {Position} from '@village/contract/villages/distance';

import {invalid} from '../../http/refusals';
import {WARNINGS} from '../notes';
import {mapPaced} from '../pace';
import type {Table} from '../table';
import type {Candidate} from './candidate';
import {readHeadings, standsAlone} from './headings';
import {isListOfClubs, kindNamedIn} from './kind';
import {readRow} from './readRow';
import {columnsByField, RowCells} from './RowCells';

const HEADERS_SHOWN = 12;
const ROWS_SAMPLED = 300;

function noNameColumn({columns}: Table) {
  const headers = columns
    .slice(0, HEADERS_SHOWN)
    .map(({header}) => header.slice(0, 30))
    .join(', ');
  return invalid('mapping', {
    fr: `Aucune colonne ne donne le nom des fiches (colonnes : ${headers}). Intitulez-la « Nom » dans une ligne d’en-tête, ou désignez-la dans l’aperçu.`,
    en: `No column gives the entries’ names (columns: ${headers}). Call it “Name” in a header row, or pick it in the console’s preview.`,
  });
}

export async function readRows(
  table: Table,
  village: Position,
  {mapping = table.columns.map(({field}) => field), kind}: ImportChoices,
): Promise<Candidate[]> {
  const columns = columnsByField(table.columns, mapping);
  if (!givesName(mapping)) {
    throw noNameColumn(table);
  }
  const sheetKinds = await mapPaced(table.sheets, (sheet, index) => {
    const sample = table.rows
      .filter(row => row.sheet === index)
      .slice(0, ROWS_SAMPLED)
      .map(({cells}) => new RowCells(columns, cells));
    return sheet.kind ?? (isListOfClubs(sample) ? 'association' : null);
  });
  const headings = readHeadings(table.rows);
  return mapPaced(table.rows, (line, index) => {
    const {sheet, cells, overflows} = line;
    const {heading = '', isHeading = false} = headings[index] ?? {};
    const row = new RowCells(columns, cells);
    if (overflows) {
      row.warn(WARNINGS.overflows);
    }
    if (standsAlone(line)) {
      row.warn(WARNINGS.nameOnly);
    }
    return {
      index,
      isHeading,
      ...readRow(row, {
        layout: table.layout,
        village,
        heading,
        chosenKind: kind,
        sheetKind: kindNamedIn(heading) ?? sheetKinds[sheet] ?? null,
      }),
    };
  });
}
