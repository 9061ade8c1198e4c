import {build} from 'esbuild';
import {createHash} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import type {Plugin} from 'vite';

/** Rare letters fall back to the system's font when offline. */
const NEEDED_OFFLINE = /^assets\/(?!inter-latin-ext)/;

/** Builds `sw.js` with the list of this release's files. */
export function serviceWorker(entry: string): Plugin {
  return {
    name: 'service-worker',
    async writeBundle({dir = ''}, bundle) {
      const page = await readFile(join(dir, 'index.html'));
      const files = [
        ...Object.keys(bundle)
          .filter(name => NEEDED_OFFLINE.test(name))
          .map(name => ({url: `/${name}`, revision: null})),
        {
          url: '/index.html',
          revision: createHash('sha256').update(page).digest('hex'),
        },
      ];
      await build({
        entryPoints: [entry],
        outfile: join(dir, 'sw.js'),
        bundle: true,
        minify: true,
        define: {RELEASE_FILES: JSON.stringify(files)},
      });
    },
  };
}
