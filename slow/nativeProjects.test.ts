import {
  existsSync,
  mkdtempSync,
  readFileSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {AndroidConfig, IOSConfig} from 'expo/config-plugins';
import {parse as parsePlist} from 'plist';
import sharp from 'sharp';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';

import {configure} from '../mobile/configure/configure';

const MOBILE = path.join(__dirname, '../mobile');
const MODULES = path.join(__dirname, '../node_modules');
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const scratch = mkdtempSync(path.join(tmpdir(), 'native-'));
const generated = path.join(scratch, 'generated');

const read = (...parts) => readFileSync(path.resolve(MOBILE, ...parts), 'utf8');
const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

function configureWith(settings, output = generated) {
  const file = path.join(scratch, 'app.json');
  writeFileSync(file, JSON.stringify(settings));
  return configure(file, output);
}

const isle = {
  name: "L'Isle-d'Été",
  appId: 'org.example.isle',
  server: 'https://isle.example.org',
  homeVillage: 'isle',
  icon: 'arms.png',
  appleTeamId: 'ABCDE12345',
};

beforeAll(async () => {
  const background = {r: 0, g: 0, b: 255, alpha: 0.5};
  await sharp({
    create: {width: 300, height: 200, channels: 4, background},
  }).toFile(path.join(scratch, 'arms.png'));
  await configureWith(isle);
});
afterAll(() => rmSync(scratch, {recursive: true}));

describe('a village’s file', () => {
  test('names the app for Gradle, Xcode and Metro alike', () => {
    expect(JSON.parse(read(generated, 'settings.json'))).toMatchObject({
      ...isle,
      host: 'isle.example.org',
    });
    expect(read(generated, 'android/res/values/strings.xml')).toContain(
      `>"L'Isle-d'Été"<`,
    );
    expect(read(generated, 'ios/App.xcconfig').split('\n')).toEqual(
      expect.arrayContaining([
        "VILLAGE_APP_NAME = L'Isle-d'Été",
        'VILLAGE_APP_ID = org.example.isle',
        'VILLAGE_HOST = isle.example.org',
        'DEVELOPMENT_TEAM = ABCDE12345',
      ]),
    );
  });

  test('gives its own icon, square and opaque', async () => {
    const icon = sharp(
      path.join(generated, 'ios/Images.xcassets/AppIcon.appiconset/icon.png'),
    );
    expect(await icon.metadata()).toMatchObject({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
    const {dominant} = await icon.stats();
    expect(dominant.b - dominant.r).toBeGreaterThan(100);
  });

  test('leaves no earlier app behind when it is refused', async () => {
    const output = path.join(scratch, 'refused');
    await configureWith(isle, output);
    await expect(
      configureWith({...isle, appId: 'isle'}, output),
    ).rejects.toThrow('appId');
    expect(existsSync(output)).toBe(false);
  });

  test.each(
    readdirSync(path.join(MOBILE, 'villages')).filter(name =>
      name.endsWith('.json'),
    ),
  )('%s is accepted', async name => {
    const file = path.join(MOBILE, 'villages', name);
    const app = await configure(file, path.join(scratch, 'committed'));
    expect(app.appId).toBe(JSON.parse(read(file)).appId);
  });
});

describe('Android', () => {
  const gradle = read('android/app/build.gradle');

  test('asks only for what the app uses, libraries included', async () => {
    const {dependencies} = JSON.parse(read('package.json'));
    const manifests = Object.keys(dependencies)
      .map(name =>
        path.join(MODULES, name, 'android/src/main/AndroidManifest.xml'),
      )
      .filter(existsSync);
    const asked = new Set();
    // The app's own comes last, as it has the last word in a merge.
    for (const file of [...manifests, path.join(MOBILE, MANIFEST)]) {
      const {manifest} =
        await AndroidConfig.Manifest.readAndroidManifestAsync(file);
      for (const {$} of manifest['uses-permission'] ?? []) {
        asked[$['tools:node'] === 'remove' ? 'delete' : 'add'](
          $['android:name'].split('.').pop(),
        );
      }
    }
    expect([...asked].sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_CALENDAR',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_CALENDAR',
    ]);
  });

  test('never signs a release with the debug key', () => {
    expect(captures(gradle, /signingConfigs\.(\w+)/g)).toEqual(['release']);
  });

  test('finds every setting and placeholder that it reads', () => {
    expect(Object.keys(JSON.parse(read(generated, 'settings.json')))).toEqual(
      expect.arrayContaining(captures(gradle, /phoneApp\.(\w+)/g)),
    );
    expect(new Set(captures(read(MANIFEST), /\$\{(\w+)\}/g))).toEqual(
      new Set([
        'applicationId',
        ...captures(gradle, /^ +(\w+) *: .*phoneApp/gm),
      ]),
    );
  });

  test('finds every picture that it names', () => {
    const files = [
      path.join(MOBILE, 'android/app/src/main'),
      path.join(generated, 'android'),
    ].flatMap(folder =>
      readdirSync(folder, {recursive: true}).map(name =>
        path.join(folder, name),
      ),
    );
    const named = files
      .filter(file => file.endsWith('.xml'))
      .flatMap(file =>
        captures(read(file), /@(?:drawable|mipmap)\/(?!abc_)(\w+)/g),
      );
    expect(named).toContain('ic_launcher');
    expect(files.map(file => path.parse(file).name)).toEqual(
      expect.arrayContaining([...named, 'ic_notification']),
    );
  });
});

describe('iOS', () => {
  const info = parsePlist(read('ios/Village/Info.plist'));
  const project = IOSConfig.XcodeUtils.getPbxproj(MOBILE);

  test('explains each access in French and in English', () => {
    const keys = Object.keys(info).filter(key =>
      key.endsWith('UsageDescription'),
    );
    expect(keys.sort()).toEqual(
      [
        'CalendarsFullAccess',
        'Calendars',
        'Camera',
        'LocationWhenInUse',
        'Motion',
        'PhotoLibrary',
      ].map(name => `NS${name}UsageDescription`),
    );
    const french = read('ios/Village/fr.lproj/InfoPlist.strings');
    const english = read('ios/Village/en.lproj/InfoPlist.strings');
    for (const key of keys) {
      expect(french).toContain(`"${key}" = "${info[key]}";`);
      expect(english).toMatch(new RegExp(`^"${key}" = ".{20,}";$`, 'm'));
      expect(english).not.toContain(info[key]);
    }
  });

  test('finds every file and font that it names', () => {
    const paths = Object.values(project.pbxFileReferenceSection())
      .filter(file => file.sourceTree === '"<group>"')
      .map(file =>
        file.path.replaceAll('"', '').replace('../generated', generated),
      );
    expect(
      paths.filter(file => !existsSync(path.resolve(MOBILE, 'ios', file))),
    ).toEqual([]);

    const iconFonts = readdirSync(
      path.join(
        MODULES,
        '@react-native-vector-icons/material-design-icons/fonts',
      ),
    );
    expect([...paths.map(file => path.basename(file)), ...iconFonts]).toEqual(
      expect.arrayContaining(info.UIAppFonts),
    );
  });

  test('finds every setting that it reads', () => {
    const sources = [
      'Village/Info.plist',
      'Village/Village.entitlements',
      'Village.xcodeproj/project.pbxproj',
    ];
    const used = sources.flatMap(file =>
      captures(read('ios', file), /\$\((VILLAGE_\w+)\)/g),
    );
    expect(new Set(used)).toEqual(
      new Set(
        captures(read(generated, 'ios/App.xcconfig'), /^(VILLAGE_\w+)/gm),
      ),
    );
  });

  test('may run the background task, under the name that its library uses', () => {
    expect(info.UIBackgroundModes).toContain('processing');
    expect(
      read(MODULES, 'expo-background-task/ios/BackgroundTaskConstants.swift'),
    ).toContain(`"${info.BGTaskSchedulerPermittedIdentifiers[0]}"`);
  });

  test('starts in a scene delegate that Expo provides', () => {
    const [scene] =
      info.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;
    expect(
      read(MODULES, 'expo/ios/AppDelegates/ExpoAppSceneDelegate.swift'),
    ).toContain(`@objc(${scene.UISceneDelegateClassName})`);
  });
});
