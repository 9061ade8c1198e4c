import {instantAt} from '@village/contract/time/clock';
import {expect, test} from 'vitest';

import {PASSWORD, useSite} from '../../test/site';
import {setupLink} from './setup';

const site = useSite();
const emptySite = useSite();

test('only the printed link sets up the first village, and only once', async () => {
  const token = new URL(setupLink(emptySite.context)).searchParams.get('token');
  const setUp = (slug, given) =>
    emptySite.guest.post('/setup', {
      token: given,
      village: {slug, name: 'Valmoulin', insee: '2a004', lat: 41.9, lng: 8.7},
      operator: {
        email: 'mairie@example.org',
        password: PASSWORD,
        displayName: 'Mairie',
      },
    });
  expect((await setUp('guessed', 'not the token')).status).toBe(403);
  const replies = await Promise.all([setUp('one', token), setUp('two', token)]);
  expect(replies.map(reply => reply.status).sort()).toEqual([201, 403]);
  expect(
    replies.find(reply => reply.status === 201).body.user.memberships[0].role,
  ).toBe('operator');
  expect(await emptySite.guest.items('/villages')).toMatchObject([
    {insee: '2A004'},
  ]);
});

test('a village’s clock follows summer time', async () => {
  site.setTime('2027-01-06T12:00:00Z');
  const {clock} = (await (await site.village()).guest.get('')).body;
  expect(instantAt(clock, '2027-03-27', 20 * 60)).toBe(
    '2027-03-27T19:00:00.000Z',
  );
  expect(instantAt(clock, '2027-03-28', 20 * 60)).toBe(
    '2027-03-28T18:00:00.000Z',
  );
});

test('finds a village by part of its name or its postcode', async () => {
  const {slug} = await site.village({
    name: 'Saint-Étienne-du-Bois',
    postcode: '01370',
  });
  for (const q of ['st etienne', 'BOIS', '013']) {
    expect(await site.guest.items(`/villages?q=${q}`)).toMatchObject([{slug}]);
  }
});

test('lists villages page by page, each once', async () => {
  for (let n = 0; n < 55; n++) {
    await site.village({name: 'Twin'});
  }
  const first = (await site.guest.get('/villages?q=twin')).body;
  const second = (
    await site.guest.get(`/villages?q=twin&cursor=${first.nextCursor}`)
  ).body;
  expect(
    new Set([...first.items, ...second.items].map(village => village.slug))
      .size,
  ).toBe(55);
  expect([second.items.length, second.nextCursor]).toEqual([5, null]);
});

test('the operator edits the village’s page, and its neighbours see the new name', async () => {
  const [village, neighbour] = [await site.village(), await site.village()];
  await site.link(village, neighbour);
  await neighbour.guest.get('');
  const changes = {
    name: 'Valmoulin',
    welcome: 'Bienvenue',
    pictureUrl: await village.operator.photo(),
  };
  expect((await neighbour.operator.in(village).patch('', changes)).status).toBe(
    403,
  );
  await village.operator.patch('', changes);
  expect((await village.guest.get('')).body).toMatchObject(changes);
  expect((await neighbour.guest.get('')).body.neighbours).toMatchObject([
    {name: 'Valmoulin'},
  ]);
});
