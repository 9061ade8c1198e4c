import {readdirSync, rmSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

import {DAY_MS, HOUR_MS} from '@village/contract/time/days';
import {afterEach, expect, test, vi} from 'vitest';

import {diskSite} from '../../test/diskSite';
import {backupFolder} from './rotation';

afterEach(() => vi.useRealTimers());

test('one backup is made a day, and the last seven are kept', async () => {
  const site = await diskSite();
  await site.village();
  const folder = join(site.settings.dataDir, 'backups');
  for (let day = 1; day <= 9; day++) {
    site.setTime(`2027-05-0${day}T03:00:00Z`);
    await site.runJob('daily backup');
    site.travel(HOUR_MS);
    await site.runJob('daily backup');
    writeFileSync(join(folder, 'daily-mine.backup'), '');
  }
  expect(readdirSync(folder).sort()).toEqual([
    ...[3, 4, 5, 6, 7, 8, 9].map(
      day => `daily-2027050${day}T030000000Z.backup`,
    ),
    'daily-mine.backup',
  ]);
});

test('the operator learns that backups fail, until one succeeds', async () => {
  const site = await diskSite();
  const {operator} = await site.village();
  const status = async () => (await operator.get('hosting')).body;
  expect(await status()).toEqual({
    lastBackupAt: null,
    isBackupStale: false,
    sendsMail: false,
  });

  const obstacle = join(site.settings.dataDir, 'backups');
  writeFileSync(obstacle, '');
  site.travel(2 * DAY_MS + HOUR_MS);
  await expect(site.runJob('daily backup')).rejects.toThrow();
  expect((await status()).isBackupStale).toBe(true);

  rmSync(obstacle);
  await site.runJob('daily backup');
  expect(await status()).toMatchObject({
    lastBackupAt: new Date().toISOString(),
    isBackupStale: false,
  });
});

test('the status is the operator’s alone, and knows of mail', async () => {
  const {operator, guest, resident} = await (
    await diskSite({mail: true})
  ).village();
  expect((await operator.get('hosting')).body.sendsMail).toBe(true);
  expect((await guest.get('hosting')).status).toBe(401);
  expect((await (await resident()).get('hosting')).status).toBe(403);
});

test('what a killed backup or restore left is swept away', async () => {
  const site = await diskSite();
  await site.village();
  const folder = await backupFolder(site.settings);
  writeFileSync(join(folder, 'restore.0a1b.partial'), '');

  site.travel(2 * HOUR_MS);
  await site.runJob('daily backup');

  expect(readdirSync(folder)).toEqual([expect.stringMatching(/^daily-/)]);
});
