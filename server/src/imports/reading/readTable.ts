import chardet from 'chardet';
import iconv from 'iconv-lite';

import type {Commune, Table} from '../table';
import {readCsv} from './csv';
import {FAULTS, FileFault} from './faults';
import {readGeoJson} from './geojson';
import {TableBuilder} from './TableBuilder';

const OTHER_FORMAT = /^(?:%PDF|<[?!a-z]|\{\\rtf)|\0[^]*\0/i;
const JSON_START = /^(?:\{|\[\s*[{\]])|"type"\s*:\s*"FeatureCollection"/;

function decode(bytes: Buffer): string {
  try {
    return iconv.decode(bytes, chardet.detect(bytes) as string);
  } catch {
    throw new FileFault(FAULTS.format);
  }
}

/** The content decides the format, since people rename files freely. */
export async function readTable(
  bytes: Buffer,
  fileName: string,
  commune: Commune,
): Promise<Table> {
  const table = new TableBuilder(commune, fileName);
  if (bytes.toString('latin1', 0, 4) === 'PK\x03\x04') {
    const {readXlsx} = await import('./xlsx');
    await readXlsx(bytes, table);
    return table.finish();
  }
  const text = decode(bytes);
  const start = text.slice(0, 2000).trimStart();
  if (OTHER_FORMAT.test(start)) {
    throw new FileFault(FAULTS.format);
  }
  const read = JSON_START.test(start) ? readGeoJson : readCsv;
  read(text, table);
  return table.finish();
}
