import {DAY_MS} from '@village/contract/time/days';
import {expect, test} from 'vitest';

import {listen} from '../../test/device';
import {announce, tell, titles} from '../../test/notices';
import {PASSWORD, useSite} from '../../test/site';
import {followerCount} from './followers';

const site = useSite();

test('a guest’s device gets its own topics and no other', async () => {
  const [v, other] = [await site.village(), await site.village()];
  const phone = await listen(v.guest, [`${v.slug}:alerts`]);
  await announce(site, v, 'alerts', 'Water cut');
  await announce(site, v, 'deals', 'Cheap bread');
  await announce(site, other, 'alerts', 'Elsewhere');

  expect(titles(await phone.received())).toEqual(['Water cut']);
  expect(await phone.received()).toEqual([]);
  expect(titles(await phone.listed())).toEqual(['Water cut']);
});

test('a topic gives nothing from before it was on, nor after it is off', async () => {
  const v = await site.village();
  const phone = await listen(v.guest);
  await announce(site, v, 'events', 'Before');
  await phone.register([`${v.slug}:events`]);
  await announce(site, v, 'events', 'During');
  expect(titles(await phone.received())).toEqual(['During']);

  await announce(site, v, 'events', 'Not yet fetched');
  await phone.register([]);
  await announce(site, v, 'events', 'After');
  expect(await phone.received()).toEqual([]);
});

test('a personal notification reaches a device only while its session lives', async () => {
  const v = await site.village();
  const [marie, paul] = [await v.resident(), await v.resident()];
  const [hers, his] = [await listen(marie), await listen(paul)];
  await tell(site, v, marie, 'First');
  expect(titles(await hers.received())).toEqual(['First']);
  expect([await his.received(), await his.listed()]).toEqual([[], []]);

  await tell(site, v, marie, 'Second');
  await marie.post('/auth/sign-out', {
    refreshToken: marie.session.refreshToken,
  });
  hers.client = v.guest;
  expect([await hers.received(), await hers.listed()]).toEqual([[], []]);

  await hers.register([], paul);
  await tell(site, v, marie, 'Third');
  await tell(site, v, paul, 'For Paul');
  expect(titles(await hers.received())).toEqual(['For Paul']);
});

test('a new device lists the account’s earlier notifications without an alert', async () => {
  const v = await site.village();
  const marie = await v.resident();
  await tell(site, v, marie, 'Earlier');
  const phone = await listen(marie);

  expect(await phone.received()).toEqual([]);
  expect(titles(await phone.listed())).toEqual(['Earlier']);
});

test('topics join the account, and one device does not undo another’s', async () => {
  const v = await site.village();
  const [alerts, events, deals] = ['alerts', 'events', 'deals'].map(
    kind => `${v.slug}:${kind}`,
  );
  const marie = await v.resident();
  const phone = await listen(v.guest, [alerts, events]);
  await phone.register([alerts, events], marie);
  await listen(marie, [deals]);
  await phone.register([alerts]);
  expect((await marie.get('/me')).body.topics).toEqual([alerts, deals]);

  await phone.register([], v.guest);
  expect((await marie.get('/me')).body.topics).toEqual([alerts, deals]);
});

test('followers are counted by account, or by device for guests', async () => {
  const v = await site.village();
  const [club, shop] = [await v.entry(), await v.entry()];
  const marie = await v.resident();
  for (const client of [marie, marie, v.guest, v.guest]) {
    await listen(client, [`${v.slug}:entry:${club.id}`]);
  }

  expect(await followerCount(site.db, club)).toBe(3);
  expect(await followerCount(site.db, shop)).toBe(0);
});

test('the token is neither stored nor sent back, and a weak one is refused', async () => {
  const v = await site.village();
  const phone = await listen(v.guest);
  const stored = await site.db.selectFrom('devices').selectAll().execute();
  expect(JSON.stringify([stored, await phone.register([])])).not.toContain(
    phone.token,
  );

  const bad = {token: 'abc', platform: 'ios', topics: ['@someone']};
  const {status, body} = await v.guest.post('/devices', bad);
  expect([status, Object.keys(body.fields)]).toEqual([
    422,
    ['token', 'topics.0'],
  ]);
  const missed = headers => v.guest.get('/devices/current/missed', headers);
  expect((await missed({})).status).toBe(422);
  expect((await missed({'x-device-token': 'x'.repeat(30)})).status).toBe(404);
});

test('deleting an account removes its devices and what it caused', async () => {
  const v = await site.village();
  const marie = await v.resident();
  const hers = await listen(marie);
  const neighbour = await listen(v.guest, [`${v.slug}:lostfound`]);
  await announce(site, v, 'lostfound', 'Her cat', {authorId: marie.id});
  await marie.delete('/me', {password: PASSWORD});

  expect(await neighbour.listed()).toEqual([]);
  const reply = await v.guest.get('/devices/current/missed', hers.headers);
  expect(reply.status).toBe(404);
});

test('old notifications and silent devices are purged', async () => {
  const v = await site.village();
  const topics = [`${v.slug}:alerts`];
  const [used, silent] = [
    await listen(v.guest, topics),
    await listen(v.guest, topics),
  ];
  await announce(site, v, 'alerts', 'Old');
  site.travel(181 * DAY_MS);
  await used.register(topics);
  await announce(site, v, 'alerts', 'Fresh');
  await site.runJob('purge notifications');

  expect(titles(await used.listed())).toEqual(['Fresh']);
  expect(await silent.listed()).toEqual([]);
});
