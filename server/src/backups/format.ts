import {createReadStream} from 'node:fs';
import {pipeline} from 'node:stream';
import {createGunzip} from 'node:zlib';

import type {Instant} from '@village/contract/api';

import {isKnownSchema} from '../db/migrate';
import {now} from '../db/values';
import type {Row} from './rows';

// A backup is gzipped lines of JSON: a header, then one `[table, row]` a line.
// Gzip's own checksum tells a whole file from a truncated or altered one.
const FORMAT = 'village-backup';
const VERSION = 1;

export interface Header {
  format: string;
  version: number;
  schema: string;
  createdAt: Instant;
}

export function headerLine(schema: string): string {
  const header = {format: FORMAT, version: VERSION, schema, createdAt: now()};
  return `${JSON.stringify(header satisfies Header)}\n`;
}

function mapValues(row: Row, convert: (value: unknown) => unknown): Row {
  return Object.fromEntries(
    Object.entries(row).map(([column, value]) => [column, convert(value)]),
  );
}

export function rowLine(table: string, row: Row): string {
  const plain = mapValues(row, value =>
    Buffer.isBuffer(value) ? {base64: value.toString('base64')} : value,
  );
  return `${JSON.stringify([table, plain])}\n`;
}

export function readRowLine(line: string): [table: string, row: Row] {
  const [table, plain] = JSON.parse(line);
  const row = mapValues(plain, value =>
    value instanceof Object && 'base64' in value
      ? Buffer.from(String(value.base64), 'base64')
      : value,
  );
  return [table, row];
}

/** The file itself is at fault, rather than the disk or the database. */
export class UnusableBackup extends Error {}

export function readHeaderLine(line: string | undefined): Header {
  if (!line?.startsWith(`{"format":"${FORMAT}"`)) {
    throw new UnusableBackup('This file is not a village backup.');
  }
  const header: Header = JSON.parse(line);
  if (header.version > VERSION || !isKnownSchema(header.schema)) {
    throw new UnusableBackup(
      'This backup was made by a newer release. Upgrade, then restore it.',
    );
  }
  return header;
}

/** Not `readline`, which reads a thousand lines ahead: each may hold a photo. */
export async function* linesOf(
  file: string,
): AsyncGenerator<string, undefined> {
  // A failure of either stream is thrown by the loop.
  const text = pipeline(createReadStream(file), createGunzip(), () => {});
  let begun = '';
  for await (const chunk of text.setEncoding('utf8')) {
    const lines: string[] = chunk.split('\n');
    lines[0] = begun + lines[0];
    begun = lines.pop() ?? '';
    yield* lines;
  }
}
