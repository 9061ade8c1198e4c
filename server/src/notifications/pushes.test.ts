import {DAY_MS} from '@village/contract/time/days';
import {expect, test} from 'vitest';

import {listen} from '../../test/device';
import {titles} from '../../test/notices';
import {aLostCat} from '../../test/posts';
import {useSite} from '../../test/site';
import {now} from '../db/values';

const site = useSite();

const aPush = (village, fields = {}) => ({
  topic: `${village.slug}:alerts`,
  title: 'Water cut',
  body: 'Thursday morning',
  ...fields,
});

test('the operator’s push reaches the topic once, however often it is retried', async () => {
  const v = await site.village();
  const phone = await listen(v.guest, [`${v.slug}:alerts`]);
  const push = aPush(v, {requestId: 'first'});

  expect(await v.operator.create('pushes', push)).toEqual({devices: 1});
  await v.operator.create('pushes', push);
  expect(await phone.received()).toMatchObject([
    {village: v.slug, target: null, body: {fr: push.body, en: push.body}},
  ]);
});

test('only the village’s operator may push, and only within the village', async () => {
  const [v, other] = [await site.village(), await site.village()];
  const foreign = await other.entry();
  const outsiders = [
    v.guest,
    await v.publisher(await v.entry()),
    other.operator.in(v),
  ];
  const replies = await Promise.all(
    outsiders.map(client => client.post('pushes', aPush(v))),
  );
  expect(replies.map(({status}) => status)).toEqual([401, 403, 403]);

  for (const fields of [
    {topic: `${other.slug}:alerts`},
    {topic: `${v.slug}:entry:${foreign.id}`},
    {target: `entry:${foreign.id}`},
    {target: 'conversation:abc'},
  ]) {
    const {status, body} = await v.operator.post('pushes', aPush(v, fields));
    expect([status, Object.keys(body.fields)]).toEqual([
      422,
      Object.keys(fields),
    ]);
  }
});

test('a push can be withdrawn, by its own village only', async () => {
  const [v, other] = [await site.village(), await site.village()];
  const phone = await listen(v.guest, [`${v.slug}:alerts`]);
  await v.operator.create('pushes', aPush(v));
  const [{id}] = await v.operator.items('pushes');

  expect((await other.operator.delete(`pushes/${id}`)).status).toBe(404);
  expect(titles(await phone.listed())).toEqual(['Water cut']);
  await v.operator.delete(`pushes/${id}`);
  expect([await phone.received(), await phone.listed()]).toEqual([[], []]);
});

const anEvent = () => ({
  title: 'Fair',
  description: 'On the square.',
  place: 'Square',
  startAt: now(DAY_MS),
  endAt: now(2 * DAY_MS),
});

const day = plusMs => now(plusMs).slice(0, 10);

test.each([
  [
    'entry',
    'entries',
    () => ({kind: 'merchant', name: 'Tabac', category: 'Boulangerie'}),
  ],
  ['event', 'events', () => anEvent()],
  [
    'announcement',
    'announcements',
    () => ({title: 'Roadworks', body: 'All of next week.'}),
  ],
  ['lostfound', 'lostfound', () => aLostCat()],
  [
    'deal',
    'deals',
    entryId => ({
      entryId,
      title: 'Free croissant',
      conditions: 'With two coffees',
      validFrom: day(-DAY_MS),
      validTo: day(2 * DAY_MS),
    }),
  ],
  [
    'poll',
    'polls',
    () => ({
      question: 'A new bench?',
      options: [{label: 'Yes'}, {label: 'No'}],
      opensAt: now(),
      closesAt: now(DAY_MS),
    }),
  ],
])(
  'a push can point at a %s, and goes when that is deleted',
  async (type, path, bodyOf) => {
    const v = await site.village();
    const phone = await listen(v.guest, [`${v.slug}:alerts`]);
    const {id} = await v.operator.create(path, bodyOf((await v.entry()).id));
    const push = aPush(v, {target: `${type}:${id}`});
    await v.operator.create('pushes', push);
    expect(await phone.received()).toMatchObject([{target: push.target}]);

    await v.operator.delete(`${path}/${id}`);
    expect(await phone.listed()).toEqual([]);
    expect((await v.operator.post('pushes', push)).status).toBe(422);
  },
);

test('a push about an event alerts nobody once the event is over', async () => {
  const v = await site.village();
  const phone = await listen(v.guest, [`${v.slug}:alerts`]);
  const {id} = await v.operator.create('events', anEvent());
  await v.operator.create('pushes', aPush(v, {target: `event:${id}`}));
  site.travel(3 * DAY_MS);

  expect(await phone.received()).toEqual([]);
  expect(await phone.listed()).toHaveLength(1);
});
