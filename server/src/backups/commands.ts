import {existsSync, statSync} from 'node:fs';
import {dirname} from 'node:path';

import type {Command} from 'commander';

import {typedPath, withContext} from '../cli/withContext';
import {readSettings} from '../settings';
import {writeBackup} from './backup';
import {linesOf, readHeaderLine} from './format';
import {restoreBackup} from './restore';

/** A slip of the hand must not replace another file, least of all the database. */
async function checkDestination(file: string): Promise<void> {
  if (!existsSync(dirname(file))) {
    throw new Error(`The folder ${dirname(file)} does not exist.`);
  }
  const existing = statSync(file, {throwIfNoEntry: false});
  if (existing && !existing.isFile()) {
    throw new Error(`${file} is not a regular file. Choose another name.`);
  }
  if (existing?.size) {
    const lines = linesOf(file);
    try {
      readHeaderLine((await lines.next()).value);
    } catch {
      throw new Error(
        `${file} exists and is not a backup. Choose another name.`,
      );
    } finally {
      await lines.return(undefined);
    }
  }
}

export function backupCommands(program: Command): void {
  program
    .command('backup <file>')
    .description('write all the data, photos too, to one file')
    .action(async (typed: string) => {
      const file = typedPath(typed);
      await checkDestination(file);
      // With no context, which would first migrate the database.
      await writeBackup(readSettings(process.env), file);
      console.log(`Backed up to ${file}`);
    });

  program
    .command('restore <file>')
    .description('replace all the data with a backup’s')
    .option('--force', 'even if the site holds data, which is backed up first')
    .action((typed: string, {force}: {force?: boolean}) =>
      withContext(async context => {
        const {createdAt, former} = await restoreBackup(
          context,
          typedPath(typed),
          {overwrite: force},
        );
        console.log(`Restored the backup of ${createdAt}.`);
        if (former) {
          console.log(`What it replaced is in ${former}`);
        }
      }),
    );
}
