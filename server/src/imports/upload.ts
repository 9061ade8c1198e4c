import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {unescape as decodePercents} from 'node:querystring';

import {MAX_IMPORT_MB} from '@village/contract/imports/imports';
import type {FastifyRequest} from 'fastify';

import {receiveUpload} from '../http/upload';
import {readApart} from './reading/readApart';
import type {Commune, Table} from './table';

const LONGEST_NAME = 120;

/** The upload goes through a temporary file, so the server never holds it in memory. */
export async function readUploadedTable(
  request: FastifyRequest,
  {name, insee}: Commune,
): Promise<{fileName: string; table: Table}> {
  const folder = await mkdtemp(join(tmpdir(), 'village-import-'));
  const path = join(folder, 'upload');
  try {
    const sentName = await receiveUpload(request, MAX_IMPORT_MB, async part => {
      await writeFile(path, part.file);
      return part.filename ?? '';
    });
    // React Native percent-encodes the name.
    const fileName = decodePercents(sentName)
      .replace(/\p{Cc}/gu, '')
      .slice(-LONGEST_NAME);
    const table = await readApart({path, fileName, commune: {name, insee}});
    return {fileName, table};
  } finally {
    await rm(folder, {recursive: true, force: true});
  }
}
