import {createRequire} from 'node:module';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';

import {appIcons} from './web/plugins/appIcons.mjs';
import {iconFont} from './web/plugins/iconFont.mjs';
import {precompress} from './web/plugins/precompress.mjs';
import {preloadChunk} from './web/plugins/preloadChunk.mjs';
import {serviceWorker} from './web/plugins/serviceWorker.mjs';

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));
const paperSource = join(
  createRequire(import.meta.url).resolve('react-native-paper/package.json'),
  '../src/components',
);

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];

/**
 * The tabs that a link most often opens, and the parts that most screens use.
 * Apart, they would be dozens of small files, fetched six at a time.
 */
const FIRST_SCREENS = [
  /[\\/](Home|Directory)Screen\.tsx$/,
  /mobile[\\/]app[\\/](ui|common)[\\/][^\\/]+$/,
];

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
    preloadChunk('first'),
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
            {
              name: 'first',
              test: id => FIRST_SCREENS.some(path => path.test(id)),
            },
          ],
        },
      },
      checks: {pluginTimings: false, moduleLevelDirective: false},
    },
  },
});
