import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

const APP = join(__dirname, '../../mobile/app');

/** The app's modules need React Native, so they are read and not imported. */
function findInApp(files: RegExp, pattern: RegExp): string[] {
  return readdirSync(APP, {recursive: true, encoding: 'utf8'})
    .filter(file => files.test(file))
    .flatMap(file => [
      ...readFileSync(join(APP, file), 'utf8').matchAll(pattern),
    ])
    .map(match => match[1]);
}

export const registeredPaths = () =>
  findInApp(/\b(screens|tabs)\.ts$/, /\bpath: '(.*?)'/g);

export const translationKeys = () =>
  findInApp(/^locales.*\.ts$/, /^ {2}([a-z][^\W_]*)\w*: \{/gm);
