import {readFile} from 'node:fs/promises';

import {readPhoneApp} from '@village/contract/phoneApps/schemas';
import type {Command} from 'commander';

import {typedPath, withContext} from '../cli/withContext';
import {listPhoneApps, removePhoneApp, savePhoneApp} from './store';

export function phoneAppCommands(program: Command): void {
  const group = program
    .command('phone-app')
    .description('let phone apps open this server’s links');

  group
    .command('add <file>')
    .description('add or update an app, from the file that it is built with')
    .action(async (file: string) => {
      const app = readPhoneApp(await readFile(typedPath(file), 'utf8'));
      await withContext(context => savePhoneApp(context, app));
      console.log(
        `${app.appId} may open links to ${app.server}/${app.homeVillage ?? ''}`,
      );
    });

  group
    .command('list')
    .description('print each app and its village')
    .action(() =>
      withContext(async ({db}) => {
        for (const {appId, village} of await listPhoneApps(db)) {
          console.log(`${appId}\t${village ?? '(every village)'}`);
        }
      }),
    );

  group
    .command('remove <appId>')
    .description('stop vouching for an app')
    .action(async (appId: string) => {
      await withContext(({db}) => removePhoneApp(db, appId));
      console.log(`Removed ${appId}`);
    });
}
