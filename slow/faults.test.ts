import {execFileSync} from 'node:child_process';
import {readdirSync, statSync} from 'node:fs';
import {join} from 'node:path';

import Sqlite from 'better-sqlite3';
import {expect, test} from 'vitest';

import {entryNames, outcomeOf, ownPostgres, serving} from './support/servers';

const KILLS = 20;
const WRITERS = 4;
const MAX_WRITES_EACH = 40;

test('killed 20 times amid writes, the server loses nothing that it acknowledged', async () => {
  let {server, api} = await serving();
  const village = await api.addVillage();
  const acknowledged = [];

  for (let round = 0; round < KILLS; round++) {
    const killAt = acknowledged.length + 5 + round;
    const write = async (_, writer) => {
      for (let count = 0; count < MAX_WRITES_EACH; count++) {
        const name = `Commerce ${round}-${writer}-${count}`;
        if ((await outcomeOf(api.addEntry(village, {name}))) !== 'ok') {
          return;
        }
        if (acknowledged.push(name) === killAt) {
          server.kill();
        }
      }
    };
    await Promise.all(Array.from({length: WRITERS}, write));
    expect(acknowledged.length).toBeGreaterThanOrEqual(killAt);
    await server.kill();
    ({server, api} = await serving({DATA_DIR: server.dataDir}));
    expect(await entryNames(api, village)).toEqual(
      expect.arrayContaining(acknowledged),
    );
  }

  const database = new Sqlite(join(server.dataDir, 'village.db'));
  expect(database.pragma('integrity_check', {simple: true})).toBe('ok');
  database.close();
});

// A limit on the size of its files fails the server's writes as a full disk does, and needs no privilege.
test.runIf(process.platform === 'linux')(
  'a full disk gives a clear error, and the server recovers by itself',
  async () => {
    const {server, api} = await serving();
    const village = await api.addVillage();
    await api.addEntry(village, {name: 'Avant'});
    const limitFiles = bytes =>
      execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`]);

    limitFiles(statSync(join(server.dataDir, 'village.db-wal')).size);
    expect(await outcomeOf(api.addEntry(village, {name: 'Pendant'}))).toBe(
      '507 storage_full',
    );
    expect(await outcomeOf(api.signUp())).toBe('507 storage_full');
    expect(await entryNames(api, village)).toEqual(['Avant']);

    limitFiles('unlimited');
    await api.addEntry(village, {name: 'Ensuite'});
    expect((await entryNames(api, village)).sort()).toEqual([
      'Avant',
      'Ensuite',
    ]);
  },
);

test('a database that is down gives a clear error, and the server recovers by itself', async () => {
  const postgres = await ownPostgres();
  const {server, api} = await serving({DATABASE_URL: postgres.url});
  const village = await api.addVillage();
  const names = Array.from({length: 200}, (_, count) => `Commerce ${count}`);
  const writes = names.map(name => outcomeOf(api.addEntry(village, {name})));

  await writes[0];
  postgres.stop();
  const outcomes = await Promise.all(writes);
  expect(['ok', '503 database_unavailable']).toEqual(
    expect.arrayContaining([...new Set(outcomes)]),
  );
  for (const call of [
    () => entryNames(api, village),
    () => api.signUp(),
    () => api.call('GET /health'),
  ]) {
    expect(await outcomeOf(call())).toBe('503 database_unavailable');
  }
  await expect(
    api.cli('backup', join(server.dataDir, 'site.backup')),
  ).rejects.toMatchObject({
    stderr: expect.stringMatching(/^error: The database is not answering.*\n$/),
  });
  expect(readdirSync(server.dataDir).join()).not.toContain('site.backup');

  postgres.start();
  await api.addEntry(village, {name: 'Ensuite'});
  expect(await entryNames(api, village)).toEqual(
    expect.arrayContaining([
      'Ensuite',
      ...names.filter((_, index) => outcomes[index] === 'ok'),
    ]),
  );
});
