import {sql} from 'kysely';
import {expect, onTestFinished, test, vi} from 'vitest';

import {diskSite} from '../../test/diskSite';
import {openDatabase} from './open';

const aShop = {
  kind: 'merchant',
  name: 'Épicerie',
  category: 'Épicerie',
  description: 'x'.repeat(4000),
};

test('while another process writes, readers are answered and writers wait their turn', async () => {
  const site = await diskSite({onSqlite: true});
  const {operator, guest} = await site.village();
  const command = await openDatabase(site.settings);
  onTestFinished(() => command.destroy());

  const {waiting} = await command.transaction().execute(async () => {
    const writes = [
      operator.post('entries', aShop),
      guest.post('/auth/refresh', {
        refreshToken: operator.session.refreshToken,
      }),
    ];
    for (let count = 0; count < 30; count++) {
      expect(await operator.items('entries')).toEqual([]);
    }
    return {waiting: Promise.all(writes)};
  });

  expect((await waiting).map(reply => reply.status)).toEqual([201, 200]);
});

test('a full database is named as the cause, and works again once there is room', async () => {
  const site = await diskSite({onSqlite: true});
  const {operator} = await site.village();
  const log = vi.spyOn(console, 'error').mockImplementation(() => {});
  onTestFinished(() => log.mockRestore());

  await sql`pragma max_page_count = 1`.execute(site.db);
  const refused = await operator.post('entries', aShop);
  expect([refused.status, refused.body.code]).toEqual([507, 'storage_full']);

  await sql`pragma max_page_count = 100000`.execute(site.db);
  await operator.create('entries', aShop);
  expect(await operator.items('entries')).toHaveLength(1);
});
