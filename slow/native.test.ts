import {execFile} from 'node:child_process';
import {
  mkdtempSync,
  readFileSync,
  readdirSync,
  rmSync,
  statSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';

import {afterAll, beforeAll, describe, expect, test} from 'vitest';

import {configure} from '../mobile/configure/configure';

const MOBILE = path.join(__dirname, '../mobile');
const MODULES = path.join(__dirname, '../node_modules');
const scratch = mkdtempSync(path.join(tmpdir(), 'native-'));
// Where Metro can see it, and apart from the app that the developer has chosen.
const generated = path.join(MOBILE, 'generated/checked');

const LINKED = [
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-vector-icons/material-design-icons',
  '@sentry/react-native',
  'expo',
  'react-native-calendar-events',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-maps',
  'react-native-permissions',
  'react-native-screens',
  'react-native-webview',
];

const HERMESC = path.join(
  MODULES,
  'hermes-compiler/hermesc',
  {linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin'}[
    process.platform
  ],
  'hermesc',
);
// The compiler is published for no Linux processor but x64.
const hasHermesc = process.platform !== 'linux' || process.arch === 'x64';

async function run(command, ...args) {
  const {stdout} = await promisify(execFile)(command, args, {
    cwd: MOBILE,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      VILLAGE_SETTINGS: path.join(generated, 'settings.json'),
    },
    maxBuffer: 256 * 1024 * 1024,
  });
  return stdout;
}

const tool = (name, ...args) => run(path.join(MODULES, '.bin', name), ...args);

beforeAll(() =>
  configure(path.join(MOBILE, 'villages/valmoulin.json'), generated),
);
afterAll(() => {
  rmSync(scratch, {recursive: true});
  rmSync(generated, {recursive: true});
});

test('Expo finds no duplicate or conflicting native module', async () => {
  expect(await tool('expo-modules-autolinking', 'verify')).toMatch(
    /Everything is fine/,
  );
});

test('React Native finds both projects', async () => {
  const {project} = JSON.parse(await tool('react-native', 'config'));
  expect(project.android.packageName).toBe('fr.village.app');
  expect(project.ios.sourceDir).toBe(path.join(MOBILE, 'ios'));
});

// `npm run test:app` does the same as iOS.
test('the whole app passes its tests as Android', async () => {
  const {stderr} = await promisify(execFile)(
    path.join(MODULES, '.bin/jest'),
    ['test/phone'],
    {
      cwd: MOBILE,
      env: {...process.env, PHONE_PLATFORM: 'android', NO_COLOR: '1'},
      maxBuffer: 256 * 1024 * 1024,
    },
  );
  expect(stderr).toMatch(/Tests: +\d+ passed/);
});

describe.each(['android', 'ios'])('%s', platform => {
  const bundle = path.join(scratch, `${platform}.bundle`);

  test('the app bundles with its village’s settings and no browser twin', async () => {
    await tool(
      'expo',
      'export:embed',
      `--platform=${platform}`,
      '--dev=false',
      `--entry-file=${path.join(MOBILE, 'index.js')}`,
      `--bundle-output=${bundle}`,
      `--sourcemap-output=${bundle}.map`,
      `--assets-dest=${path.join(scratch, `${platform}-assets`)}`,
    );
    expect(readFileSync(bundle, 'utf8').includes('org.example.valmoulin')).toBe(
      true,
    );

    const {sources} = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
    expect(sources).toContainEqual(
      expect.stringMatching(/app\/services\/device\/tokens\.ts$/),
    );
    expect(
      sources.filter(source =>
        /mobile\/app\/.*\.web\.tsx?$|\/server\/src\/|node_modules\/react-native-web\//.test(
          source,
        ),
      ),
    ).toEqual([]);
  });

  test.runIf(hasHermesc)('Hermes compiles the bundle', async () => {
    await run(
      HERMESC,
      '-w',
      '-O',
      '-emit-binary',
      '-out',
      `${bundle}.hbc`,
      bundle,
    );
    expect(statSync(`${bundle}.hbc`).size).toBeGreaterThan(1_000_000);
  });

  test('every native library is linked', async () => {
    const autolinking = async command =>
      JSON.parse(
        await tool(
          'expo-modules-autolinking',
          command,
          '--json',
          `--platform=${platform}`,
        ),
      );

    const {dependencies} = await autolinking('react-native-config');
    expect(
      LINKED.filter(name => !dependencies[name]?.platforms[platform]),
    ).toEqual([]);

    const {modules} = await autolinking('resolve');
    const declared = JSON.parse(
      readFileSync(path.join(MOBILE, 'package.json'), 'utf8'),
    );
    expect(modules.map(module => module.packageName)).toEqual(
      expect.arrayContaining(
        Object.keys(declared.dependencies).filter(name =>
          name.startsWith('expo-'),
        ),
      ),
    );
  });

  test('the libraries’ native interfaces generate', async () => {
    const output = path.join(scratch, `${platform}-codegen`);
    await run(
      process.execPath,
      path.join(MODULES, 'react-native/scripts/generate-codegen-artifacts.js'),
      `--path=${MOBILE}`,
      `--targetPlatform=${platform}`,
      `--outputPath=${output}`,
    );
    const written = readdirSync(output, {recursive: true}).join('\n');
    expect(written).toMatch(/rnscreens/i);
    expect(written).toMatch(/RNCWebView/);
  });
});
