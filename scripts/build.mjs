// Builds the parts named, or all of them, unless they are newer than their sources.
import {changedAt} from './changedAt.mjs';
import {run} from './run.mjs';

const SHARED = ['contract/src', 'package.json', 'package-lock.json'];

// `output` is the file that each build writes last.
const PARTS = {
  server: {
    output: 'dist/village.mjs',
    sources: ['server/src', 'server/build.mts'],
  },
  web: {
    output: 'dist/web/sw.js',
    sources: [
      'mobile/app',
      'mobile/assets',
      'mobile/web',
      'mobile/App.tsx',
      'mobile/index.html',
      'mobile/vite.config.mts',
    ],
  },
};

const named = process.argv.slice(2);
for (const name of named.length > 0 ? named : Object.keys(PARTS)) {
  const {output, sources} = PARTS[name];
  if (changedAt(output) < Math.max(...[...SHARED, ...sources].map(changedAt))) {
    run(`npm run -s build:${name}`);
  }
}
