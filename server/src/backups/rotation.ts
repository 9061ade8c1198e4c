import {mkdir, readdir, rm, stat} from 'node:fs/promises';
import {join} from 'node:path';

import {HOUR_MS} from '@village/contract/time/days';

import {now} from '../db/values';
import type {Settings} from '../settings';
import {writeBackup} from './backup';
import {UNFINISHED} from './writeAtomically';

const KEPT = {daily: 7, 'before-migration': 3, 'before-restore': 3};

type Occasion = keyof typeof KEPT;

/** What a killed process left. One still being written has changed within the hour. */
async function removeUnfinished(folder: string): Promise<void> {
  for (const name of await readdir(folder)) {
    const path = join(folder, name);
    if (
      name.endsWith(UNFINISHED) &&
      (await stat(path)).mtimeMs < Date.now() - HOUR_MS
    ) {
      await rm(path, {force: true});
    }
  }
}

export async function backupFolder({dataDir}: Settings): Promise<string> {
  const folder = join(dataDir, 'backups');
  await mkdir(folder, {recursive: true, mode: 0o700});
  await removeUnfinished(folder);
  return folder;
}

async function removeOldest(folder: string, occasion: Occasion): Promise<void> {
  const ours = new RegExp(`^${occasion}-\\d{8}T\\d{9}Z\\.backup$`);
  const names = (await readdir(folder)).filter(name => ours.test(name)).sort();
  for (const name of names.slice(0, -KEPT[occasion])) {
    await rm(join(folder, name), {force: true});
  }
}

/** Adds a backup to the data folder, drops the oldest of its occasion, and gives its path. */
export async function keepBackup(
  settings: Settings,
  occasion: Occasion,
): Promise<string> {
  const folder = await backupFolder(settings);
  const file = join(
    folder,
    `${occasion}-${now().replace(/[-:.]/g, '')}.backup`,
  );
  await writeBackup(settings, file);
  await removeOldest(folder, occasion);
  return file;
}
