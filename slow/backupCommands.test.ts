import {readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

import {expect, test} from 'vitest';

import {scratchFolder} from '../server/test/diskSite';
import {fillSite} from '../server/test/releases/fillSite';
import {ownPostgres, serving} from './support/servers';

const oneLine = cause => ({
  code: 1,
  stderr: expect.stringMatching(`^error: .*${cause}.*\n$`),
});

test('a site moves from SQLite to PostgreSQL and back while all three serve', async () => {
  const file = join(scratchFolder(), 'site.backup');
  let source = await serving();
  const {readAll} = await fillSite(source.api);
  const replies = await readAll(source.server.url);

  for (const settings of [{DATABASE_URL: (await ownPostgres()).url}, {}]) {
    const target = await serving(settings);
    await source.api.cli('backup', file);
    await target.api.cli('restore', file);
    expect(await readAll(target.server.url)).toEqual(replies);
    source = target;
  }
});

test('the commands refuse in one line what would lose data', async () => {
  const {server, api} = await serving();
  await api.addVillage();
  const file = join(scratchFolder(), 'site.backup');
  await api.cli('backup', file);

  await expect(
    api.cli('backup', join(server.dataDir, 'village.db')),
  ).rejects.toMatchObject(oneLine('not a backup'));
  await expect(api.cli('restore', file)).rejects.toMatchObject(
    oneLine('--force'),
  );
  await expect(api.cli('restore', `${file}.absent`)).rejects.toMatchObject(
    oneLine('no such file'),
  );
  expect(await api.cli('restore', file, '--force')).toContain(
    'before-restore-',
  );
  writeFileSync(file, readFileSync(file).subarray(0, -20));
  await expect(api.cli('restore', file, '--force')).rejects.toMatchObject(
    oneLine('truncated'),
  );
});
