import {readPhoneApp} from '@village/contract/phoneApps/schemas';
import {beforeEach, expect, test} from 'vitest';

import {useSite} from '../../test/site';
import {removePhoneApp, savePhoneApp} from './store';

const site = useSite();
beforeEach(() => site.db.deleteFrom('phoneApps').execute());

const TEAM = 'ABCDE12345';
const fingerprint = pair => Array(32).fill(pair).join(':');

const add = settings =>
  savePhoneApp(
    site.context,
    readPhoneApp(
      JSON.stringify({
        name: 'Village',
        server: 'https://village.example.org',
        ...settings,
      }),
    ),
  );

async function wellKnown(name) {
  const reply = await site.app.inject(`/.well-known/${name}`);
  expect(reply.statusCode).toBe(200);
  expect(reply.headers['content-type']).toMatch(/^application\/json/);
  return reply.json();
}
const android = () => wellKnown('assetlinks.json');
const apple = async () =>
  (await wellKnown('apple-app-site-association')).applinks.details;

test('a new server vouches for no app', async () => {
  expect(await android()).toEqual([]);
  expect(await apple()).toEqual([]);
});

test('an app appears only for the platform that it is signed for', async () => {
  await add({
    appId: 'org.example.droid',
    androidFingerprints: [fingerprint('ab')],
  });
  await add({appId: 'org.example.pomme', appleTeamId: TEAM});

  expect(await android()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'org.example.droid',
        sha256_cert_fingerprints: [fingerprint('AB')],
      },
    },
  ]);
  expect(await apple()).toMatchObject([
    {appIDs: [`${TEAM}.org.example.pomme`]},
  ]);
});

test('a village’s app gets its own paths, ahead of the app of every village', async () => {
  await site.village({slug: 'valmoulin'});
  await add({appId: 'org.example.all', appleTeamId: TEAM});
  await add({
    appId: 'org.example.valmoulin',
    appleTeamId: TEAM,
    homeVillage: 'valmoulin',
  });

  expect((await apple()).map(app => app.components)).toEqual([
    [{'/': '/valmoulin'}, {'/': '/valmoulin/*'}],
    [{'/': '/api/*', exclude: true}, {'/': '/*'}],
  ]);
});

test('adding again replaces, and removing takes effect at once', async () => {
  const appId = 'org.example.app';
  await add({appId, androidFingerprints: [fingerprint('01')]});
  await add({appId, androidFingerprints: [fingerprint('02')]});
  expect(
    (await android()).map(({target}) => target.sha256_cert_fingerprints),
  ).toEqual([[fingerprint('02')]]);

  await removePhoneApp(site.db, appId);
  expect(await android()).toEqual([]);
  await expect(removePhoneApp(site.db, appId)).rejects.toThrow(appId);
});

test('an app with no signer, or of an unknown village, is refused', async () => {
  const appId = 'org.example.app';
  await expect(add({appId})).rejects.toThrow(
    'androidFingerprints or appleTeamId',
  );
  await expect(
    add({appId, appleTeamId: TEAM, homeVillage: 'nowhere'}),
  ).rejects.toThrow(/village/i);
  expect(await apple()).toEqual([]);
});
