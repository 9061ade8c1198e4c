import {DAY_MS} from '@village/contract/time/days';
import {expect, test} from 'vitest';

import {listen} from '../../test/device';
import {PASSWORD, useSite} from '../../test/site';

const site = useSite();

async function setUp() {
  const village = await site.village();
  const entry = await village.entry({
    phone: '02 61 91 00 01',
    hours: 'Mo 09:00-12:00',
  });
  const resident = await village.resident('Marie');
  const path = `entries/${entry.id}/corrections`;
  const suggest = (changes, note = '') =>
    resident.create(path, {changes, note});
  return {...village, village, entry, resident, path, suggest};
}

const waitingFor = async operator =>
  (await operator.get('queues')).body.corrections;

test('a publisher sees before and after, and accepts', async () => {
  const {entry, operator, guest, publisher, suggest} = await setUp();
  const owner = await publisher(entry);
  const {id} = await suggest({
    name: entry.name,
    phone: '02.61.91.00.02',
    hours: 'Mardi 9h-12h',
  });
  await operator.patch(`entries/${entry.id}`, {address: '3 place de l’Église'});

  const [correction] = await owner.items('corrections');
  expect(correction.authorName).toBe('Marie');
  expect(correction.current).toEqual({
    phone: '0261910001',
    hours: 'Mo 09:00-12:00',
  });
  expect(correction.changes).toEqual({
    phone: '0261910002',
    hours: 'Mardi 9h-12h',
  });
  expect(await waitingFor(operator)).toBe(1);

  expect((await owner.post(`corrections/${id}/accept`)).status).toBe(200);
  expect(
    await guest.items('entries?openAt=2027-01-12T09:00:00Z'),
  ).toMatchObject([{phone: '0261910002', address: '3 place de l’Église'}]);
  expect(await waitingFor(operator)).toBe(0);
  expect((await owner.post(`corrections/${id}/accept`)).status).toBe(404);
});

test('declining leaves the entry as it is', async () => {
  const {entry, operator, guest, suggest} = await setUp();
  const {id} = await suggest({phone: null});
  expect((await operator.delete(`corrections/${id}`)).status).toBe(204);
  expect(await operator.items('corrections')).toEqual([]);
  expect((await guest.get(`entries/${entry.id}`)).body).toEqual(entry);
});

test('the publishers are told, or else the operators; the author is thanked', async () => {
  const {entry, operator, resident, publisher, suggest} = await setUp();
  const [townHall, author] = [await listen(operator), await listen(resident)];
  const {id} = await suggest({phone: null});
  expect(await townHall.received()).toMatchObject([
    {target: 'queue:corrections'},
  ]);

  const shop = await listen(await publisher(entry));
  await suggest({}, 'La photo date un peu');
  expect(await shop.received()).toMatchObject([{target: `entry:${entry.id}`}]);
  expect(await townHall.received()).toEqual([]);

  await operator.post(`corrections/${id}/accept`);
  expect(await author.received()).toMatchObject([
    {title: {en: 'Thank you for your correction'}},
  ]);
});

test('only the operator hears that an entry is gone, and decides', async () => {
  const {entry, operator, guest, resident, path, publisher, suggest} =
    await setUp();
  const owner = await publisher(entry);
  const {id} = await suggest({active: false});
  expect(await owner.items('corrections')).toEqual([]);
  expect((await owner.delete(`corrections/${id}`)).status).toBe(403);

  await operator.post(`corrections/${id}/accept`);
  expect(await guest.items('entries')).toEqual([]);
  expect((await resident.post(path, {note: 'Si, elle existe'})).status).toBe(
    404,
  );
});

test('nobody else reads or decides', async () => {
  const {village, guest, resident, path, suggest} = await setUp();
  const {id} = await suggest({phone: null});
  const rival = await village.publisher(await village.entry());
  const elsewhere = await site.village();

  expect((await guest.post(path, {note: 'Faux'})).status).toBe(401);
  expect((await resident.get('corrections')).status).toBe(403);
  expect(await rival.items('corrections')).toEqual([]);
  expect((await rival.post(`corrections/${id}/accept`)).status).toBe(403);
  expect((await rival.delete(`corrections/${id}`)).status).toBe(403);
  expect((await elsewhere.operator.delete(`corrections/${id}`)).status).toBe(
    404,
  );
});

test.each([
  [{}, 'note'],
  [{changes: {phone: '02 61 91 00 01'}}, 'note'],
  [{changes: {kind: 'association'}}, 'note'],
  [{changes: {phone: 'demain'}}, 'changes.phone'],
  [{changes: {name: ' '}}, 'changes.name'],
  [{note: 'a'.repeat(1001)}, 'note'],
])('refuses the suggestion %#, naming the field', async (body, field) => {
  const {resident, path} = await setUp();
  const reply = await resident.post(path, body);
  expect(reply.status).toBe(422);
  expect(Object.keys(reply.body.fields)).toEqual([field]);
});

test('ten a day, and one sent twice counts once', async () => {
  const {operator, resident, path, suggest} = await setUp();
  for (let count = 0; count < 10; count++) {
    const {id} = await suggest({}, `Erreur ${count}`);
    expect((await suggest({}, `Erreur ${count}`)).id).toBe(id);
  }
  expect((await resident.post(path, {note: 'Encore'})).status).toBe(429);
  expect(await waitingFor(operator)).toBe(10);
  site.travel(DAY_MS + 1000);
  expect((await resident.post(path, {note: 'Encore'})).status).toBe(201);
});

test('a correction leaves with its entry, returns with it, and ends with its author', async () => {
  const {entry, operator, resident, suggest} = await setUp();
  await suggest({phone: null});
  await operator.delete(`entries/${entry.id}`);
  expect(await waitingFor(operator)).toBe(0);
  await operator.post(`entries/${entry.id}/restore`);
  expect(await operator.items(`corrections?entryId=${entry.id}`)).toHaveLength(
    1,
  );
  await resident.delete('/me', {password: PASSWORD});
  expect(await waitingFor(operator)).toBe(0);
});
