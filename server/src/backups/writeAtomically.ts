import {open, rename, rm} from 'node:fs/promises';
import {dirname} from 'node:path';
import type {Writable} from 'node:stream';

import {newId} from '../db/values';

export const UNFINISHED = '.partial';

/** The file appears whole and on disk, for its owner alone, or not at all. */
export async function writeAtomically(
  file: string,
  fill: (output: Writable) => Promise<void>,
): Promise<void> {
  const draft = `${file}.${newId()}${UNFINISHED}`;
  const handle = await open(draft, 'wx', 0o600);
  try {
    await fill(handle.createWriteStream({flush: true}));
    await rename(draft, file);
  } finally {
    await handle.close();
    await rm(draft, {force: true});
  }
  const folder = await open(dirname(file));
  await folder.sync().finally(() => folder.close());
}
