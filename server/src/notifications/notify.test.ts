import {DAY_MS, MINUTE_MS} from '@village/contract/time/days';
import {expect, test} from 'vitest';

import {listen} from '../../test/device';
import {announce, tell, titles} from '../../test/notices';
import {useSite} from '../../test/site';
import {now} from '../db/values';
import {transact} from '../db/write';
import {spendPush} from './quota';
import {markTargetRead, withdrawNotifications} from './withdraw';

const site = useSite();

test('a notification to several topics comes once, and not to its author', async () => {
  const v = await site.village();
  const topics = [`${v.slug}:events`, `${v.slug}:entry:judo`];
  const author = await v.resident();
  const [own, fan] = [
    await listen(author, topics),
    await listen(await v.resident(), topics),
  ];
  const authorId = author.id;
  await announce(site, v, ['events', 'entry:judo'], 'Gala', {authorId});
  await tell(site, v, author, 'To myself', {authorId});

  expect(titles(await fan.received())).toEqual(['Gala']);
  expect(titles(await fan.listed())).toEqual(['Gala']);
  expect([await own.received(), await own.listed()]).toEqual([[], []]);
});

test('a key is used once for each user, even after a withdrawal', async () => {
  const v = await site.village();
  const [marie, paul] = [await v.resident(), await v.resident()];
  const [hers, his] = [await listen(marie), await listen(paul)];
  const match = {once: `match ${v.slug}`, target: 'lostfound:cat'};
  await Promise.all([1, 2, 3].map(() => tell(site, v, marie, 'Match', match)));
  expect(titles(await hers.received())).toEqual(['Match']);

  await withdrawNotifications(site.db, match.target);
  await tell(site, v, [marie, paul], 'Again', match);
  expect(await hers.listed()).toEqual([]);
  expect(titles(await his.received())).toEqual(['Again']);
});

test('catching up skips what is past, read or replaced', async () => {
  const v = await site.village();
  const marie = await v.resident();
  const phone = await listen(marie, [`${v.slug}:events`]);
  const chat = {target: 'conversation:a', replaces: true};
  await announce(site, v, 'events', 'Past', {usefulUntil: now(MINUTE_MS)});
  await tell(site, v, marie, 'Read', {target: 'conversation:b'});
  await tell(site, v, marie, 'Hello', chat);
  await tell(site, v, marie, 'Are you there?', chat);
  await markTargetRead(site.db, marie.id, 'conversation:b');
  site.travel(2 * MINUTE_MS);

  expect(titles(await phone.received())).toEqual(['Are you there?']);
  expect(titles(await phone.listed())).toEqual([
    'Are you there?',
    'Read',
    'Past',
  ]);
});

test('nobody can mark another’s notification as read', async () => {
  const v = await site.village();
  const [marie, paul] = [await v.resident(), await v.resident()];
  const phone = await listen(marie);
  await tell(site, v, marie, 'Hers');
  const ids = (await phone.listed()).map(({id}) => id);

  await paul.post('/me/notifications/read', {ids});
  expect((await phone.listed())[0].readAt).toBeNull();
  await marie.post('/me/notifications/read', {ids});
  expect((await phone.listed())[0].readAt).toEqual(expect.any(String));
});

test('a database restored to an earlier state loses no later notification', async () => {
  const v = await site.village();
  const topics = [`${v.slug}:alerts`];
  const phone = await listen(v.guest, topics);
  for (const title of ['One', 'Two', 'Three']) {
    await announce(site, v, 'alerts', title);
  }
  expect(await phone.received()).toHaveLength(3);

  for (const table of ['notifications', 'devices', 'sequences']) {
    await site.db.deleteFrom(table).execute();
  }
  site.setTime(phone.after + MINUTE_MS);
  await announce(site, v, 'alerts', 'After the restore');
  await phone.register(topics);
  expect(titles(await phone.received())).toEqual(['After the restore']);
});

test('a publisher has 3 pushes in any 7 days, even when they ask at once', async () => {
  const v = await site.village();
  const publisher = await v.publisher(await v.entry());
  const spend = () =>
    transact(site.db, trx =>
      spendPush(trx, {id: publisher.id, isOperator: false}),
    );
  const quota = async () => (await publisher.get('push-quota')).body;

  site.setTime('2027-03-01T10:00:00Z');
  await spend();
  site.travel(3 * DAY_MS);
  const granted = await Promise.all(Array.from({length: 6}, spend));
  expect(granted.filter(Boolean)).toHaveLength(2);
  expect(await quota()).toEqual({
    remaining: 0,
    nextAt: '2027-03-08T10:00:00.000Z',
  });

  site.travel(4 * DAY_MS);
  expect((await quota()).remaining).toBe(1);
  expect((await v.operator.get('push-quota')).body.remaining).toBeNull();
});
