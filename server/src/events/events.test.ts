import {entryTopic, villageTopic} from '@village/contract/notifications/topics';
import {DAY_MS} from '@village/contract/time/days';
import {expect, test} from 'vitest';

import {listen} from '../../test/device';
import {PASSWORD, useSite} from '../../test/site';

const site = useSite();

const loto = {
  title: 'Loto de l’école',
  description: 'De nombreux lots à gagner.',
  startAt: '2027-03-27T20:00:00+01:00',
  place: 'Salle des fêtes',
};

async function club() {
  site.setTime('2027-03-01T10:00:00Z');
  const village = await site.village();
  const entry = await village.entry({
    kind: 'association',
    name: 'Les Écoliers',
    category: 'École',
  });
  const titles = async (query = '') =>
    (await village.guest.items(`events${query}`)).map(event => event.title);
  return {...village, entry, titles, publisher: await village.publisher(entry)};
}

test('a publisher’s event is their entry’s, and the operator’s is the town hall’s', async () => {
  const {publisher, operator, entry} = await club();
  expect(await publisher.create('events', loto)).toMatchObject({
    entryId: entry.id,
    entryName: 'Les Écoliers',
    startAt: '2027-03-27T19:00:00.000Z',
    status: 'published',
  });
  const townHall = await operator.create('events', loto);
  expect(townHall.entryId).toBeNull();
  expect(
    (await publisher.post('events', {...loto, entryId: null})).status,
  ).toBe(403);
  expect(
    (await publisher.patch(`events/${townHall.id}`, {title: 'Mine now'}))
      .status,
  ).toBe(403);
  expect((await publisher.delete(`events/${townHall.id}`)).status).toBe(403);
  expect(await publisher.items('managed-events')).toHaveLength(1);
});

test('an event may end as it starts but not before, also after an edit', async () => {
  const {publisher} = await club();
  expect(
    (await publisher.post('events', {...loto, endAt: '2027-03-27T18:59:59Z'}))
      .body.fields,
  ).toHaveProperty('endAt');
  const {id} = await publisher.create('events', {...loto, endAt: loto.startAt});
  expect(
    (await publisher.patch(`events/${id}`, {startAt: '2027-03-28T18:00:00Z'}))
      .status,
  ).toBe(422);
});

test('an event stays upcoming until it ends, with no write in between', async () => {
  const {publisher, titles} = await club();
  await publisher.create('events', {...loto, endAt: '2027-03-27T21:00:00Z'});
  site.setTime('2027-03-27T20:59:59Z');
  expect([await titles(), await titles('?past=true')]).toEqual([
    [loto.title],
    [],
  ]);
  site.setTime('2027-03-27T21:00:00Z');
  expect([await titles(), await titles('?past=true')]).toEqual([
    [],
    [loto.title],
  ]);
});

test('the agenda is in order of date, and filters by a category as people type it', async () => {
  const {publisher, titles} = await club();
  await publisher.create('events', {...loto, title: 'Bal', category: 'Fêtes'});
  await publisher.create('events', {
    ...loto,
    title: 'Tournoi',
    category: 'Belote',
    startAt: '2027-03-20T13:00:00Z',
  });
  expect([
    await titles(),
    await titles('?category=festivity'),
    await titles('?category=Belote'),
  ]).toEqual([['Tournoi', 'Bal'], ['Bal'], ['Tournoi']]);
});

test('a retried event appears once, and reaches a follower once', async () => {
  const {publisher, guest, entry, slug, titles} = await club();
  const phone = await listen(guest, [
    entryTopic(entry),
    villageTopic(slug, 'events'),
  ]);
  const sent = {
    ...loto,
    push: true,
    requestId: 'first-try',
    imageUrl: await publisher.photo(),
  };
  await publisher.create('events', sent);
  const {id, imageUrl} = await publisher.create('events', sent);
  expect([await titles(), (await guest.get(imageUrl)).status]).toEqual([
    [loto.title],
    200,
  ]);
  expect(await phone.received()).toMatchObject([{target: `event:${id}`}]);
  await publisher.delete(`events/${id}`);
  expect([await phone.listed(), (await guest.get(imageUrl)).status]).toEqual([
    [],
    404,
  ]);
});

test('a duplicate keeps its image when the original is deleted', async () => {
  const {publisher, guest} = await club();
  const first = await publisher.create('events', {
    ...loto,
    imageUrl: await publisher.photo(),
  });
  const second = await publisher.create('events', {
    ...first,
    startAt: '2027-04-27T18:00:00Z',
  });
  await publisher.delete(`events/${first.id}`);
  expect((await guest.get(second.imageUrl)).status).toBe(200);
});

test('events outlive their author, leave with their entry and come back with it', async () => {
  const {publisher, operator, guest, entry, titles} = await club();
  const {imageUrl} = await publisher.create('events', {
    ...loto,
    imageUrl: await publisher.photo(),
  });
  await publisher.delete('/me', {password: PASSWORD});
  await operator.delete(`entries/${entry.id}`);
  expect(await titles()).toEqual([]);
  await operator.post(`entries/${entry.id}/restore`);
  expect(await titles()).toEqual([loto.title]);

  await operator.delete(`entries/${entry.id}`);
  site.travel(31 * DAY_MS);
  await site.runJob('purge deleted entries');
  expect((await guest.get(imageUrl)).status).toBe(404);
});

test('the nearby agenda follows links and exclusions', async () => {
  const [home, next] = [await club(), await club()];
  const {id} = await next.publisher.create('events', {
    ...loto,
    startAt: '2027-03-03T19:00:00Z',
  });
  await site.link(home, next);
  expect([await home.titles(), await home.titles('?scope=nearby')]).toEqual([
    [],
    [loto.title],
  ]);
  expect(
    (await home.guest.get('network')).body.neighbours[0].eventsThisWeek,
  ).toBe(1);
  await home.operator.create('exclusions', {
    village: next.slug,
    target: `event:${id}`,
  });
  expect(await home.titles('?scope=nearby')).toEqual([]);
});

test('the feeds list the village’s events, or an entry’s, and text stays text', async () => {
  const {publisher, operator, guest, entry} = await club();
  const trick = 'Loto; gratuit\r\nBEGIN:VEVENT';
  await operator.patch(`entries/${entry.id}`, {name: trick});
  const {id} = await publisher.create('events', {
    ...loto,
    title: trick,
    description: trick,
    place: trick,
  });
  await operator.create('events', loto);
  const eventsIn = async path =>
    (await guest.get(path)).text.match(/^BEGIN:VEVENT/gm).length;
  expect([
    await eventsIn('calendar.ics'),
    await eventsIn(`calendar.ics?entryId=${entry.id}`),
  ]).toEqual([2, 1]);
  expect((await guest.get(`events/${id}/event.ics`)).text).toContain(
    'DTSTART:20270327T190000Z',
  );
});
