import {HOUR_MS} from '@village/contract/time/days';
import {expect, test} from 'vitest';

import {listen} from '../../test/device';
import {aFoundCat, aLostCat, postReport} from '../../test/posts';
import {PASSWORD, useSite} from '../../test/site';
import {now} from '../db/values';

const site = useSite();

async function scene() {
  const village = await site.village();
  const lost = await postReport(village, aLostCat());
  const witness = await (await site.village()).resident('Paul');
  const path = `${lost.url}/sightings`;
  const see = (fields = {}) =>
    witness.post(path, {seenAt: now(), place: 'Rue Haute', ...fields});
  const count = async () =>
    (await village.guest.get(lost.url)).body.sightingCount;
  return {village, lost, witness, path, see, count};
}

test('the owner gets a timeline and a notification; the public, a count', async () => {
  const {village, lost, witness, path, see, count} = await scene();
  const phone = await listen(lost.owner);
  const photoUrl = await witness.photo();
  expect(await count()).toBe(0);
  await see({photoUrl, note: 'Sous une voiture'});
  await see({seenAt: now(-HOUR_MS), place: 'Au stade'});

  const timeline = await lost.owner.items(path);
  expect(timeline).toMatchObject([
    {place: 'Rue Haute', note: 'Sous une voiture', authorName: 'Paul'},
    {place: 'Au stade', photoUrl: null},
  ]);
  expect((await village.guest.get(timeline[0].photoUrl)).status).toBe(200);
  expect((await village.guest.get(photoUrl)).status).toBe(404);
  expect(await phone.received()).toHaveLength(2);
  expect(await count()).toBe(2);
  expect((await witness.get(path)).status).toBe(403);
  expect((await village.operator.get(path)).status).toBe(403);
});

test('a retried sighting counts once, and its owner can remove a false one', async () => {
  const {lost, witness, path, see, count} = await scene();
  const [{body}] = await Promise.all([1, 2].map(() => see({requestId: 'one'})));
  expect(await count()).toBe(1);
  expect((await witness.delete(`${path}/${body.id}`)).status).toBe(403);
  expect((await lost.owner.delete(`${path}/${body.id}`)).status).toBe(204);
  expect(await count()).toBe(0);
});

test('a sighting is of something still lost, in the past, and one of 10 a day', async () => {
  const {village, lost, witness, see} = await scene();
  const found = await postReport(village, aFoundCat());
  const body = {seenAt: now(), place: 'Rue Haute'};
  expect((await witness.post(`${found.url}/sightings`, body)).status).toBe(409);
  expect((await see({seenAt: now(HOUR_MS)})).body.fields).toHaveProperty(
    'seenAt',
  );
  const replies = await Promise.all(Array.from({length: 11}, () => see()));
  expect(replies.map(reply => reply.status).sort()).toEqual([
    ...Array(10).fill(201),
    429,
  ]);
  await lost.owner.patch(lost.url, {status: 'resolved'});
  expect((await see()).status).toBe(409);
});

test.each([
  ['report', ({lost}) => lost.owner.delete(lost.url)],
  ['owner', ({lost}) => lost.owner.delete('/me', {password: PASSWORD})],
  ['witness', ({witness}) => witness.delete('/me', {password: PASSWORD})],
])('a sighting and its photo go with its %s', async (_, remove) => {
  const story = await scene();
  const {village, witness, see, count} = story;
  const {photoUrl} = (await see({photoUrl: await witness.photo()})).body;
  expect(await count()).toBe(1);
  await remove(story);
  expect((await village.guest.get(photoUrl)).status).toBe(404);
  expect((await count()) ?? 0).toBe(0);
});
