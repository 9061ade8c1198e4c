import {readdirSync} from 'node:fs';
import {join} from 'node:path';

import {sql} from 'kysely';
import {expect, onTestFinished, test} from 'vitest';

import {emptyDatabase} from '../../test/database';
import {diskSite, scratchFolder} from '../../test/diskSite';
import {restoreBackup} from '../backups/restore';
import {openContext} from '../context';
import {readSettings} from '../settings';
import {createVillage} from '../villages/store';
import {LATEST_SCHEMA, migrate, schemaOf} from './migrate';
import {IN_MEMORY, openDatabase} from './open';

test('an earlier database is backed up, then migrated, and so is its backup', async () => {
  const {url, drop} = await emptyDatabase();
  const settings = readSettings({
    DATA_DIR: scratchFolder(),
    DATABASE_URL: url === IN_MEMORY ? '' : url,
  });
  const db = await openDatabase(settings);
  onTestFinished(() => db.destroy().then(drop));
  await migrate(db, '01-core');
  await createVillage(db, {
    slug: 'ancien',
    name: 'Ancien',
    insee: '72068',
    lat: 47.7,
    lng: 0.5,
  });

  for (let start = 0; start < 2; start++) {
    await (await openContext(settings)).db.destroy();
  }

  expect(await schemaOf(db)).toBe(LATEST_SCHEMA);
  const folder = join(settings.dataDir, 'backups');
  const backups = readdirSync(folder);
  expect(backups).toEqual([expect.stringMatching(/^before-migration-/)]);
  const site = await diskSite();
  await restoreBackup(site.context, join(folder, backups[0]));
  expect((await site.guest.get('/villages/ancien')).body.name).toBe('Ancien');
  expect(await site.guest.items('/villages/ancien/polls')).toEqual([]);
});

test('a database of a newer release is refused by name', async () => {
  const {db, settings} = await diskSite();
  await sql`insert into kysely_migration values ('99-later', '2040-01-01')`.execute(
    db,
  );
  await expect(openContext(settings)).rejects.toThrow('newer release');
});
