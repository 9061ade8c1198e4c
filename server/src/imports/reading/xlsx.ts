import {Unzip, UnzipInflate} from 'fflate';
import readWorkbook, {type Sheet} from 'read-excel-file/node';

import {recogniseHeaders} from '../columns/recognise';
import {FAULTS, FileFault} from './faults';
import {HEADER_SEARCH_ROWS, readHeader} from './header';
import {readMerges, type Merge} from './merges';
import {SheetReader} from './SheetReader';
import type {TableBuilder} from './TableBuilder';

const MOST_UNPACKED_BYTES = 60 * 1024 * 1024;
/** Deflate multiplies by 1,032 at most, so one step unpacks 8 MB at most. */
const STEP_BYTES = 8 * 1024;

/** The reader unpacks with no limit, and sizes in a zip can lie: count first. */
function checkArchive(bytes: Buffer): void {
  let declared = 0;
  let unpacked = 0;
  let isWorkbook = false;
  const archive = new Unzip(file => {
    isWorkbook ||= file.name.endsWith('workbook.xml');
    declared += file.originalSize ?? 0;
    file.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      unpacked += chunk.length;
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    const end = at + STEP_BYTES;
    archive.push(bytes.subarray(at, end), end >= bytes.length);
    if (Math.max(declared, unpacked) > MOST_UNPACKED_BYTES) {
      throw new FileFault(FAULTS.unpacksTooLarge);
    }
  }
  if (!isWorkbook) {
    throw new FileFault(FAULTS.format);
  }
}

async function openWorkbook(
  bytes: Buffer,
): Promise<(Sheet & {merges: Merge[]})[]> {
  try {
    checkArchive(bytes);
    const merges = readMerges(bytes);
    const sheets = await readWorkbook(bytes);
    return sheets.map((sheet, at) => ({...sheet, merges: merges[at] ?? []}));
  } catch (error) {
    throw error instanceof FileFault
      ? error
      : new FileFault(FAULTS.damagedWorkbook);
  }
}

function textOf(cell: unknown): string {
  if (!(cell instanceof Date)) {
    return String(cell ?? '');
  }
  // A time of day is stored as a date before 1905, a hair under the minute.
  const instant = new Date(cell.getTime() + 500).toISOString();
  return instant < '1905' ? instant.slice(11, 16) : instant.slice(0, 10);
}

/** A category merged down several rows holds for each. A merged name is still one entry. */
function spread(data: Sheet['data'], merges: Merge[], headers: string[]): void {
  const {columns} = recogniseHeaders(headers);
  for (const {column, top, bottom} of merges) {
    const value = data[top]?.[column] ?? null;
    if (value !== null && columns[column]?.field !== 'name') {
      for (const cells of data.slice(top + 1, bottom + 1)) {
        if (cells.some(cell => cell !== null)) {
          cells[column] = value;
        }
      }
    }
  }
}

/** Reads every sheet that has a header, or else the first. */
export async function readXlsx(
  bytes: Buffer,
  table: TableBuilder,
): Promise<void> {
  const sheets = (await openWorkbook(bytes))
    .map(({sheet, data, merges}) => {
      const top = data
        .filter(cells => cells.some(cell => cell !== null))
        .slice(0, HEADER_SEARCH_ROWS)
        .map(cells => cells.map(textOf));
      return {sheet, data, merges, top, header: readHeader(top)};
    })
    .filter(({top}) => top.length > 0);
  const hasList = sheets.some(({header}) => header);

  for (const [rank, {sheet, data, merges, header}] of sheets.entries()) {
    if (hasList ? !header : rank > 0) {
      table.passOver(sheet);
      continue;
    }
    spread(data, merges, header?.headers ?? []);
    const reader = new SheetReader(table, sheet);
    data.forEach((cells, index) => reader.add(index + 1, cells.map(textOf)));
    reader.flush();
  }
}
