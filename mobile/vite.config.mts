import {createRequire} from 'node:module';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';

import {appIcons} from './web/plugins/appIcons.mjs';
import {iconFont} from './web/plugins/iconFont.mjs';
import {precompress} from './web/plugins/precompress.mjs';
import {serviceWorker} from './web/plugins/serviceWorker.mjs';

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));
const paperSource = join(
  createRequire(import.meta.url).resolve('react-native-paper/package.json'),
  '../src/components',
);

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];

/** Most screens use these; apart, each would cost a request for a few hundred bytes. */
const SHARED_PARTS = /mobile[\\/]app[\\/](ui|common)[\\/][^\\/]+$/;

export default defineConfig({
  root: here('.'),
  publicDir: false,
  define: {__DEV__: 'false', global: 'globalThis'},
  resolve: {
    extensions: [
      ...EXTENSIONS.map(end => `.web${end}`),
      ...EXTENSIONS,
      '.json',
    ],
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      {
        find: /^@react-native-vector-icons\/material-design-icons(\/static)?$/,
        replacement: here('web/iconSet.tsx'),
      },
      {find: '@village/contract', replacement: here('../contract/src')},
    ],
  },
  plugins: [
    iconFont([here('app'), here('../contract/src'), paperSource]),
    appIcons(here('assets/icon.svg')),
    precompress(),
    serviceWorker(here('web/serviceWorker.ts')),
  ],
  build: {
    outDir: here('../dist/web'),
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 1000,
    rolldownOptions: {
      // React Native packages publish JSX in .js files.
      moduleTypes: {'.js': 'jsx'},
      // Paper tries other icon packages when ours is missing, which it never is.
      external: [/^@expo\/vector-icons/, /^react-native-vector-icons/],
      output: {
        codeSplitting: {
          groups: [
            {name: 'start', tags: ['$initial'], priority: 1},
            {name: 'shared', test: SHARED_PARTS},
          ],
        },
      },
      checks: {pluginTimings: false, moduleLevelDirective: false},
    },
  },
});
