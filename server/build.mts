import {readFileSync, readdirSync} from 'node:fs';
import {basename} from 'node:path';

import {build} from 'esbuild';

const {dependencies} = JSON.parse(readFileSync('package.json', 'utf8'));

// A worker thread needs a file of its own: `x.worker.ts` becomes `dist/x.worker.mjs`.
const workers = readdirSync('server/src', {recursive: true, encoding: 'utf8'})
  .filter(file => file.endsWith('.worker.ts'))
  .map(file => ({in: `server/src/${file}`, out: basename(file, '.ts')}));

await build({
  entryPoints: [{in: 'server/src/cli/main.ts', out: 'village'}, ...workers],
  outdir: 'dist',
  outExtension: {'.js': '.mjs'},
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(dependencies),
  logLevel: 'warning',
});
