import {fork} from 'node:child_process';
import {stat} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';

import {MAX_IMPORT_MB} from '@village/contract/imports/imports';

import {invalid, tooLarge, type Refusal} from '../../http/refusals';
import type {Table} from '../table';
import {type Fault, FAULTS} from './faults';
import type {ReadAnswer, ReadJob} from './importReader.worker';

const MAX_IMPORT_BYTES = MAX_IMPORT_MB * 1024 * 1024;

const HEAP_MB = 176;
const TIME_LIMIT_MS = 120_000;

const isSource = import.meta.url.endsWith('.ts');
const READER = fileURLToPath(
  new URL(`importReader.worker.${isSource ? 'ts' : 'mjs'}`, import.meta.url),
);

function refusalFor(fault: Fault): Refusal {
  return fault.tooLarge ? tooLarge(fault.text) : invalid('file', fault.text);
}

/** A process, not a thread: a thread that runs out of heap can end the server. */
function runReader(job: ReadJob): Promise<ReadAnswer> {
  return new Promise((resolve, reject) => {
    const reader = fork(READER, {
      execArgv: [
        `--max-old-space-size=${HEAP_MB}`,
        '--max-semi-space-size=2',
        ...(isSource ? ['--import', 'tsx'] : []),
      ],
      stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
      timeout: TIME_LIMIT_MS,
    });
    let complaint = '';
    reader.stderr?.on('data', chunk => (complaint += chunk));
    reader.once('message', resolve);
    reader.once('error', reject);
    reader.once('close', (_code, signal) =>
      signal
        ? resolve({fault: FAULTS.unpacksTooLarge})
        : reject(new Error(`The file’s reader failed: ${complaint}`)),
    );
    reader.send(job);
  });
}

let lastInLine: Promise<unknown> = Promise.resolve();

/** Reads a file without stalling this process, one file at a time to bound memory. */
export async function readApart(job: ReadJob): Promise<Table> {
  if ((await stat(job.path)).size > MAX_IMPORT_BYTES) {
    throw refusalFor(FAULTS.heavy);
  }
  const turn = lastInLine.then(() => runReader(job));
  lastInLine = turn.then(
    () => {},
    () => {},
  );
  const answer = await turn;
  if ('fault' in answer) {
    throw refusalFor(answer.fault);
  }
  return answer.table;
}
