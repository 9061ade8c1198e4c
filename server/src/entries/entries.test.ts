import {DAY_MS} from '@village/contract/time/days';
import {expect, test} from 'vitest';

import {useSite} from '../../test/site';
import {writeVillage} from '../db/write';
import {newEntryRow} from './rows';
import {insertEntries} from './store';

const site = useSite();

const names = async (client, query = '') =>
  (await client.items(`entries${query}`)).map(entry => entry.name);

test('an entry needs only a kind, a name and a category as people type it', async () => {
  const {operator, guest, slug} = await site.village();
  const entry = await operator.create('entries', {
    kind: 'merchant',
    name: ' Au Bon Pain ',
    category: 'Boulangerie',
  });
  expect(entry).toMatchObject({
    village: slug,
    name: 'Au Bon Pain',
    category: 'bakery',
    trade: null,
    phone: null,
    active: true,
  });
  expect(await guest.items('entries')).toEqual([entry]);
  expect((await guest.get(`entries/${entry.id}`)).body).toEqual(entry);
});

test('a label that names no category is kept as the trade, until the category changes', async () => {
  const village = await site.village();
  const entry = await village.entry({category: 'Souffleur de bulles'});
  expect(entry).toMatchObject({
    category: 'other',
    trade: 'Souffleur de bulles',
  });
  const edit = async changes =>
    (await village.operator.patch(`entries/${entry.id}`, changes)).body;
  expect((await edit({name: 'Bulles'})).trade).toBe('Souffleur de bulles');
  expect(await edit({category: 'bakery'})).toMatchObject({
    category: 'bakery',
    trade: null,
  });
});

test('each bad field is named, in French unless English is asked for', async () => {
  const {operator} = await site.village();
  const entry = {
    kind: 'merchant',
    name: 'x'.repeat(251),
    phone: '12345',
    website: 'not a site',
  };
  const {status, body} = await operator.call('POST', 'entries', entry, {
    'accept-language': '',
  });
  expect(status).toBe(422);
  expect(Object.keys(body.fields)).toEqual([
    'name',
    'category',
    'phone',
    'website',
  ]);
  expect(body.fields.category).toBe('Ce champ est obligatoire.');
  expect((await operator.post('entries', entry)).body.fields.category).toBe(
    'This field is required.',
  );
});

test('an edit changes what it names and nothing else', async () => {
  const village = await site.village();
  const entry = await village.entry({
    phone: '02.61.91.00.01',
    description: 'Four à bois',
    hours: 'Mo-Fr 09:00-12:00',
  });
  const {body} = await village.operator.patch(`entries/${entry.id}`, {
    phone: '',
  });
  expect(body).toEqual({...entry, phone: null, updatedAt: body.updatedAt});
  expect(
    (await village.operator.patch(`entries/${entry.id}`, body)).status,
  ).toBe(200);
});

test('a publisher edits their own entry only, and cannot hide it', async () => {
  const [village, other] = [await site.village(), await site.village()];
  const [own, next] = [await village.entry(), await village.entry()];
  const publisher = await village.publisher(own);
  const status = async (client, entry, changes = {name: 'Renamed'}) =>
    (await client.patch(`entries/${entry.id}`, changes)).status;
  expect(await status(publisher, own)).toBe(200);
  expect(await status(publisher, own, {active: false})).toBe(403);
  expect(await status(publisher, next)).toBe(403);
  expect(await status(await village.resident(), own)).toBe(403);
  expect(await status(village.guest, own)).toBe(401);
  expect(await status(other.operator.in(village), own)).toBe(403);
  expect(await status(other.operator, own)).toBe(404);
});

test('an inactive entry shows to its managers only', async () => {
  const village = await site.village();
  const {id} = await village.entry({active: false});
  expect(await names(village.guest)).toEqual([]);
  expect((await village.guest.get(`entries/${id}`)).status).toBe(404);
  expect((await (await village.resident()).get(`entries/${id}`)).status).toBe(
    404,
  );
  expect((await village.operator.get(`entries/${id}`)).status).toBe(200);
});

test('a deleted entry comes back whole, with its logo and publisher, for 30 days', async () => {
  const village = await site.village();
  const {operator, guest} = village;
  const entry = await village.entry({logoUrl: await operator.photo()});
  const publisher = await village.publisher(entry);
  await operator.delete(`entries/${entry.id}`);
  expect(await names(guest)).toEqual([]);
  expect((await guest.get(entry.logoUrl)).status).toBe(404);
  expect((await publisher.get('/me')).body.memberships).toEqual([]);

  site.travel(30 * DAY_MS - 60_000);
  await site.runJob('purge deleted entries');
  expect((await operator.post(`entries/${entry.id}/restore`)).body).toEqual(
    entry,
  );
  expect((await guest.get(entry.logoUrl)).status).toBe(200);
  expect((await publisher.get('/me')).body.memberships).toHaveLength(1);

  await operator.delete(`entries/${entry.id}`);
  site.travel(30 * DAY_MS + 1);
  expect((await operator.post(`entries/${entry.id}/restore`)).status).toBe(404);
  await site.runJob('purge deleted entries');
  expect(
    await site.db
      .selectFrom('photos')
      .select('id')
      .where('village', '=', village.slug)
      .execute(),
  ).toEqual([]);
});

test('filters by kind, words and opening time, on the village’s clock', async () => {
  const village = await site.village({insee: '97411'});
  await village.entry({name: 'Le Fournil', hours: 'Mo-Su 07:00-12:00'});
  await village.entry({
    name: 'Les Boulistes',
    kind: 'association',
    category: 'Sport',
  });
  expect(await names(village.guest, '?kind=association')).toEqual([
    'Les Boulistes',
  ]);
  expect(await names(village.guest, '?q=pain')).toEqual(['Le Fournil']);
  expect(
    await names(village.guest, '?openAt=2027-03-02T07:30:00+04:00'),
  ).toEqual(['Le Fournil']);
  expect(await names(village.guest, '?openAt=2027-03-02T09:30:00Z')).toEqual(
    [],
  );
});

test('a nearby search reaches neighbours, nearest first, and not theirs', async () => {
  const [home, far, near, beyond] = await Promise.all(
    [47.7, 47.8, 47.73, 47.75].map(lat => site.village({lat})),
  );
  await site.link(home, far);
  await site.link(home, near);
  await site.link(near, beyond);
  expect(await names(home.guest, '?scope=nearby&q=pain')).toEqual([]);
  await Promise.all([
    far.entry({name: 'Far'}),
    near.entry({name: 'Near'}),
    beyond.entry({name: 'Beyond'}),
  ]);
  expect(await names(home.guest, '?scope=nearby&q=pain')).toEqual([
    'Near',
    'Far',
  ]);
});

test('the 5,001st entry is refused, also under simultaneous requests', async () => {
  const {slug, operator} = await site.village();
  const shop = {kind: 'merchant', name: 'Shop', category: 'bakery'};
  const rows = Array.from({length: 4998}, () => newEntryRow(slug, shop));
  await writeVillage(site.db, slug, trx => insertEntries(trx, slug, rows));
  const replies = await Promise.all(
    [1, 2, 3, 4].map(() => operator.post('entries', shop)),
  );
  expect(replies.map(reply => reply.status).sort()).toEqual([
    201, 201, 409, 409,
  ]);
});

test('a shared link’s preview shows the entry’s name, as text, and its picture', async () => {
  const village = await site.village();
  const entry = await village.entry({
    name: '"><script>$& Pain',
    logoUrl: await village.operator.photo(),
  });
  const {body} = await site.app.inject(
    `/${village.slug}/directory/${entry.id}`,
  );
  expect(body).toContain(
    '<meta property="og:title" content="&quot;&gt;&lt;script&gt;$&amp; Pain">',
  );
  expect(body).toContain(`${entry.logoUrl}">`);
  expect(body).not.toContain('<script>');
});
