// The program that `readApart` starts: it reads one file, answers and ends.
import {readFile} from 'node:fs/promises';

import type {Commune, Table} from '../table';
import {type Fault, FileFault} from './faults';
import {readTable} from './readTable';

export interface ReadJob {
  path: string;
  fileName: string;
  commune: Commune;
}

export type ReadAnswer = {table: Table} | {fault: Fault};

async function answer({path, fileName, commune}: ReadJob): Promise<ReadAnswer> {
  try {
    return {table: await readTable(await readFile(path), fileName, commune)};
  } catch (error) {
    if (error instanceof FileFault) {
      return {fault: error.fault};
    }
    throw error;
  }
}

process.once('message', async (job: ReadJob) => {
  process.send?.(await answer(job), () => process.exit());
});
