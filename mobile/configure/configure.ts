import {mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';

import type {PhoneApp} from '@village/contract/phoneApps/phoneApp';
import {readPhoneApp} from '@village/contract/phoneApps/schemas';

import {iconFiles} from './icons';
import {settingsFiles} from './settings';

const MOBILE = path.join(__dirname, '..');

/** Writes what Gradle, Xcode and Metro read to build one village's app. */
export async function configure(
  file: string,
  output = path.join(MOBILE, 'generated'),
): Promise<PhoneApp> {
  // First, so that a failure cannot leave another village's app to be built.
  await rm(output, {recursive: true, force: true});

  const app = readPhoneApp(await readFile(file, 'utf8'));
  const {version} = JSON.parse(
    await readFile(path.join(MOBILE, 'package.json'), 'utf8'),
  ) as {version: string};
  const icon = app.icon
    ? path.resolve(path.dirname(file), app.icon)
    : path.join(MOBILE, 'assets/icon.svg');

  const files = {...(await iconFiles(icon)), ...settingsFiles(app, version)};
  for (const [name, content] of Object.entries(files)) {
    const target = path.join(output, name);
    await mkdir(path.dirname(target), {recursive: true});
    await writeFile(target, content);
  }
  return app;
}
