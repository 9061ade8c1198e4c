import {expect, test} from 'vitest';

import {readSheet} from '../../test/sheets';
import {useSite} from '../../test/site';

const site = useSite({
  environment: {PUBLIC_URL: 'https://villages.example.org'},
});

const neighboursOf = async ({guest}) =>
  (await guest.get('network')).body.neighbours.map(village => village.slug);
const statusSeenBy = async ({operator}) =>
  (await operator.items('links')).map(link => link.status);
const waitingFor = async ({operator}) =>
  (await operator.get('queues')).body.neighbours;
const nearbyNames = async ({guest}) =>
  (await guest.items('entries?scope=nearby')).map(entry => entry.name);

test('two villages are neighbours only while both agree', async () => {
  const [home, next] = [await site.village(), await site.village()];
  await next.entry({name: 'Au Bon Levain'});

  await home.operator.put(`links/${next.slug}`);
  expect([
    await statusSeenBy(home),
    await statusSeenBy(next),
    await waitingFor(next),
  ]).toEqual([['sent'], ['received'], 1]);
  expect([
    await neighboursOf(home),
    await neighboursOf(next),
    await nearbyNames(home),
  ]).toEqual([[], [], []]);

  expect((await next.operator.put(`links/${home.slug}`)).body.status).toBe(
    'linked',
  );
  expect([await neighboursOf(home), await neighboursOf(next)]).toEqual([
    [next.slug],
    [home.slug],
  ]);
  expect(await nearbyNames(home)).toEqual(['Au Bon Levain']);

  await next.operator.delete(`links/${home.slug}`);
  expect([
    await neighboursOf(home),
    await neighboursOf(next),
    await nearbyNames(home),
  ]).toEqual([[], [], []]);
  expect([
    await statusSeenBy(home),
    await statusSeenBy(next),
    await waitingFor(next),
  ]).toEqual([['declined'], [], 0]);
});

test('a declined invitation leaves the queue, and can be made again', async () => {
  const [home, next] = [await site.village(), await site.village()];
  await home.operator.put(`links/${next.slug}`);
  await next.operator.delete(`links/${home.slug}`);
  expect(await waitingFor(next)).toBe(0);
  await home.operator.put(`links/${next.slug}`);
  expect(await waitingFor(next)).toBe(1);
});

test('nobody consents for another village, or links with their own or an unknown one', async () => {
  const [home, next] = [await site.village(), await site.village()];
  expect((await home.operator.in(next).put(`links/${home.slug}`)).status).toBe(
    403,
  );
  expect((await home.operator.put(`links/${home.slug}`)).status).toBe(422);
  expect((await home.operator.put('links/nowhere')).status).toBe(404);
});

test('the rest of the network comes nearest first, and can be searched', async () => {
  const at = (name, lat, lng, postcode = null) =>
    site.village({name, lat, lng, postcode});
  const [home, linked] = [
    await at('Home', -21, 55),
    await at('Linked', -21.01, 55),
  ];
  await site.link(home, linked);
  await at('Far', -21.3, 55, '97410');
  await at('Near', -21, 55.1);
  const others = await home.guest.items('network/others');
  expect(others.slice(0, 2)).toMatchObject([
    {name: 'Near', distanceKm: 10.4},
    {name: 'Far', distanceKm: 33.4},
  ]);
  expect(await home.guest.items('network/others?q=974')).toMatchObject([
    {name: 'Far'},
  ]);
});

test('a village hosted elsewhere is listed with its links, by its own lister', async () => {
  const [home, other] = [await site.village(), await site.village()];
  const outside = {name: 'Les Trois-Puits', lat: 48, lng: 0.57};
  expect(
    (await home.operator.post('outside-villages', outside)).body.fields,
  ).toHaveProperty('website');
  const {id} = await home.operator.create('outside-villages', {
    ...outside,
    website: 'trois-puits.example.org',
  });
  expect((await home.guest.get('network')).body.outside).toMatchObject([
    {
      name: 'Les Trois-Puits',
      website: 'https://trois-puits.example.org',
      distanceKm: 30,
    },
  ]);
  expect((await other.operator.delete(`outside-villages/${id}`)).status).toBe(
    404,
  );
  await home.operator.delete(`outside-villages/${id}`);
  expect((await home.guest.get('network')).body.outside).toEqual([]);
});

test('an operator keeps a neighbour’s item out of their own lists, and no others', async () => {
  const [home, next] = [await site.village(), await site.village()];
  const target = `entry:${(await next.entry({name: 'Bar'})).id}`;
  const exclude = () =>
    home.operator.post('exclusions', {village: next.slug, target});
  expect((await exclude()).status).toBe(422);
  await site.link(home, next);
  await exclude();
  expect([await nearbyNames(home), await nearbyNames(next)]).toEqual([
    [],
    ['Bar'],
  ]);
  expect(await home.operator.items('exclusions')).toEqual([
    {village: next.slug, target, title: 'Bar'},
  ]);
  await home.operator.delete(`exclusions/${target}`);
  expect(await nearbyNames(home)).toEqual(['Bar']);
});

test('the app sheet is one A4 page whose QR code opens the village', async () => {
  const {guest, slug} = await site.village({
    name: 'Saint-Remy-en-Bouzemont-Saint-Genest-et-Isson 🏡',
  });
  const sheet = await readSheet((await guest.get('app-sheet.pdf')).body);
  expect(sheet).toMatchObject({
    pages: 1,
    size: [595, 842],
    link: `https://villages.example.org/${slug}`,
  });
  expect(sheet.text).toContain('Saint-Remy-en-Bouzemont');
});
