import {execFileSync} from 'node:child_process';
import {readFileSync, readdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

import {expect, test} from 'vitest';

import {scratchFolder} from '../server/test/diskSite';
import {fillSite} from '../server/test/releases/fillSite';
import {readSheet} from '../server/test/sheets';
import {entryNames, serving} from './support/servers';

test('installed from its package, outside the checkout, it runs the whole product', async () => {
  const folder = scratchFolder();
  const npm = (...args) =>
    execFileSync('npm', [...args, '--loglevel=error'], {encoding: 'utf8'});
  npm('pack', '--pack-destination', folder);
  const [tarball] = readdirSync(folder);
  npm('install', '--prefix', folder, '--no-audit', join(folder, tarball));

  expect(
    readdirSync(join(folder, 'node_modules')).filter(name =>
      /^@?(react|expo|metro|vite|esbuild|tsx)/.test(name),
    ),
  ).toEqual([]);
  const {server, api} = await serving(
    {},
    join(folder, 'node_modules/.bin/village'),
  );
  const {village, report} = await fillSite(api);
  const get = path => fetch(server.url + path);

  const page = await (await get(`/${village.slug}/directory`)).text();
  const script = await get(/<script[^>]* src="([^"]+)"/.exec(page)[1]);
  expect([script.status, script.headers.get('content-type')]).toEqual([
    200,
    expect.stringContaining('javascript'),
  ]);

  const list = join(folder, 'commerces.csv');
  writeFileSync(list, 'Nom;Catégorie\nGarage du Pont;Garage\n');
  await api.cli('import', village.slug, list, '--kind=merchant');
  expect(await entryNames(api, village)).toContain('Garage du Pont');

  const poster = await get(
    `/api/v1/villages/${village.slug}/lostfound/${report.id}/poster`,
  );
  const sheet = await readSheet(Buffer.from(await poster.arrayBuffer()));
  expect(sheet.text).toContain(report.title);
});

test('the lockfile names no registry', () => {
  expect(readFileSync('package-lock.json', 'utf8')).not.toMatch(
    /"resolved": "\w+:/,
  );
});
