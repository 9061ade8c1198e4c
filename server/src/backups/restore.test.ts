import {readFileSync, readdirSync, statSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {gunzipSync, gzipSync} from 'node:zlib';

import fc from 'fast-check';
import {sql} from 'kysely';
import {expect, test} from 'vitest';

import {Client} from '../../test/client';
import {contentOf, diskSite, scratchFolder} from '../../test/diskSite';
import {aLostCat} from '../../test/posts';
import {isSqlite} from '../db/open';
import {writeBackup} from './backup';
import {readRowLine, rowLine} from './format';
import {restoreBackup} from './restore';

async function backedUpSite(options = {}) {
  const site = await diskSite(options);
  const village = await site.village();
  const resident = await village.resident();
  const photo = await resident.photo();
  await resident.create('lostfound', aLostCat({photos: [photo]}));
  for (let count = 0; count < 70; count++) {
    await village.entry({
      description: 'Pain\u2028"bio"\n🥖',
      lat: 47.1 + count / 7,
      lng: 0.5,
    });
  }
  const file = join(scratchFolder(), 'site.backup');
  await writeBackup(site.settings, file);
  return {site, village, resident, photo, file};
}

test('a row comes back as it was written, on one line', () => {
  const value = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.maxSafeInteger(),
    fc.constant(null),
    fc.uint8Array().map(bytes => Buffer.from(bytes)),
  );
  fc.assert(
    fc.property(fc.dictionary(fc.stringMatching(/^[a-z]+$/), value), row => {
      const [line, end] = rowLine('photos', row).split('\n');
      expect([readRowLine(line), end]).toEqual([['photos', row], '']);
    }),
  );
});

test.each([
  ['from SQLite', {onSqlite: true}, {}],
  ['to SQLite', {}, {onSqlite: true}],
])(
  'a site moves %s whole, onto a running server, and nobody is signed out',
  async (_way, from, to) => {
    const {site, village, resident, photo, file} = await backedUpSite(from);
    expect(statSync(file).mode.toString(8)).toMatch(/600$/);
    const target = await diskSite(to);

    await restoreBackup(target.context, file);

    expect(await contentOf(target.db)).toEqual(await contentOf(site.db));
    expect((await target.guest.get(photo)).body).toEqual(
      (await site.guest.get(photo)).body,
    );
    const me = await target.app.inject({
      url: '/api/v1/me',
      headers: {authorization: `Bearer ${resident.session.accessToken}`},
    });
    expect(me.json().id).toBe(resident.id);
    expect(
      await new Client(target.app, village.slug, resident.session).refresh(),
    ).toBeTruthy();
  },
);

test('data is replaced only when asked, and backed up first', async () => {
  const {site, village, file} = await backedUpSite();
  await village.entry({name: 'Ouverte depuis'});
  const later = await contentOf(site.db);

  await expect(restoreBackup(site.context, file)).rejects.toThrow('--force');
  expect(await contentOf(site.db)).toEqual(later);

  const {former} = await restoreBackup(site.context, file, {overwrite: true});
  expect(await village.guest.items('entries')).toHaveLength(70);
  await restoreBackup(site.context, former, {overwrite: true});
  expect(await contentOf(site.db)).toEqual(later);
});

test('a reply cached before a restore is not served after as many writes', async () => {
  const {site, village, file} = await backedUpSite();
  const names = async () =>
    (await village.guest.items('entries')).map(entry => entry.name);
  await village.entry({name: 'Avant'});
  expect(await names()).toContain('Avant');

  await restoreBackup(site.context, file, {overwrite: true});
  await village.entry({name: 'Après'});

  expect(await names()).toContain('Après');
  expect(await names()).not.toContain('Avant');
});

const edited = (from, to) => bytes =>
  gzipSync(gunzipSync(bytes).toString().replace(from, to));

test('a file that cannot be used is refused and changes nothing', async () => {
  const {site, file} = await backedUpSite();
  const [whole, before] = [readFileSync(file), await contentOf(site.db)];
  const spoilers = [
    [bytes => bytes.subarray(0, bytes.length / 2), 'truncated'],
    [bytes => bytes.subarray(0, -1), 'truncated'],
    [bytes => Buffer.from(bytes).fill(7, 900, 910), 'damaged'],
    [() => '', /not a .*backup/],
    [() => 'nom;adresse\n', /not a .*backup/],
    [() => gzipSync('nom;adresse\n'), 'not a village backup'],
    [edited(/"schema":"[^"]+"/, '"schema":"99-later"'), 'newer release'],
    [edited('"version":1', '"version":2'), 'newer release'],
    [edited(/\["villages".*\n/, ''), 'damaged'],
  ];
  for (const [spoil, cause] of spoilers) {
    writeFileSync(file, spoil(whole));
    await expect(
      restoreBackup(site.context, file, {overwrite: true}),
    ).rejects.toThrow(cause);
  }
  expect(await contentOf(site.db)).toEqual(before);
  expect(readdirSync(join(site.settings.dataDir, 'backups'))).toEqual([]);
});

test('a restore that fails half-way changes nothing', async () => {
  const {file} = await backedUpSite();
  const target = await diskSite();
  await target.village();
  const refusePosts = isSqlite(target.db)
    ? sql`create trigger no_posts before insert on posts begin select raise(abort, 'no_posts'); end`
    : sql`alter table posts add constraint no_posts check (false)`;
  await refusePosts.execute(target.db);
  const before = await contentOf(target.db);

  await expect(
    restoreBackup(target.context, file, {overwrite: true}),
  ).rejects.toThrow('no_posts');

  expect(await contentOf(target.db)).toEqual(before);
});

test('a backup made amid writes holds one instant', async () => {
  const {site, village, file} = await backedUpSite();
  const addOne = async () => {
    const author = await village.resident();
    await author.create(
      'lostfound',
      aLostCat({photos: [await author.photo()]}),
    );
  };
  const writes = (async () => {
    for (let count = 0; count < 15; count++) {
      await addOne();
    }
  })();
  await Promise.all([writes, writeBackup(site.settings, file)]);

  const target = await diskSite();
  await restoreBackup(target.context, file);
  const reports = await target.guest.items(
    `/villages/${village.slug}/lostfound`,
  );
  for (const {photos} of reports) {
    expect((await target.guest.get(photos[0])).status).toBe(200);
  }
  expect(reports.length).toBeGreaterThan(0);
});
