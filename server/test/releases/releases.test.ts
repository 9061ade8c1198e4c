import {readFileSync, readdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';

import {afterEach, describe, expect, test, vi} from 'vitest';

import {restoreBackup} from '../../src/backups/restore';
import {Client} from '../client';
import {diskSite, scratchFolder} from '../diskSite';
import {recorded} from './fillSite';

const releases = readdirSync(__dirname).filter(name =>
  /^\d+\.\d+\.\d+$/.test(name),
);

afterEach(() => vi.useRealTimers());

test('this release has its fixtures, from npm run fixtures', () => {
  expect(releases).toContain(
    JSON.parse(readFileSync('package.json', 'utf8')).version,
  );
});

describe.each(releases)('what release %s stored', release => {
  const fixture = name => join(__dirname, release, name);

  async function expectSameReplies(site) {
    const {at, reads} = JSON.parse(
      readFileSync(fixture('replies.json'), 'utf8'),
    );
    site.setTime(at);
    const sessions = {};
    for (const {as, path, reply} of reads) {
      sessions[as.email] ??= (await site.guest.post('/auth/sign-in', as)).body;
      const {headers, body} = await new Client(
        site.app,
        undefined,
        sessions[as.email],
      ).get(path);
      const given = Buffer.isBuffer(body)
        ? recorded(headers['content-type'], body)
        : body;
      expect({path, reply: given}).toMatchObject({path, reply});
    }
  }

  test('opens whole from its database', async () => {
    const dataDir = scratchFolder();
    writeFileSync(
      join(dataDir, 'village.db'),
      gunzipSync(readFileSync(fixture('village.db.gz'))),
    );
    await expectSameReplies(await diskSite({dataDir, onSqlite: true}));
  });

  test('opens whole from its backup', async () => {
    const site = await diskSite();
    await restoreBackup(site.context, fixture('site.backup'));
    await expectSameReplies(site);
  });
});
