import {villageTopic} from '@village/contract/notifications/topics';
import {expect, test} from 'vitest';

import {listen} from '../../test/device';
import {PASSWORD, useSite} from '../../test/site';

const site = useSite();

async function shop() {
  const village = await site.village();
  const entry = await village.entry({name: 'Le Fournil'});
  const publisher = await village.publisher(entry);
  const deal = {
    entryId: entry.id,
    title: 'Croissant offert',
    code: 'MATIN',
    validFrom: '2027-07-10',
    validTo: '2027-07-12',
  };
  site.setTime('2027-07-11T10:00:00Z');
  return {...village, entry, publisher, deal};
}

test('a deal shows from its first midnight to its last, on the village’s clock', async () => {
  const {guest, publisher, deal} = await shop();
  const {id} = await publisher.create('deals', deal);
  const shownAt = async instant => {
    site.setTime(instant);
    return [
      (await guest.items('deals')).length,
      (await guest.get(`deals/${id}`)).status,
    ];
  };
  expect(await shownAt('2027-07-09T21:59:59Z')).toEqual([0, 404]);
  expect(await shownAt('2027-07-09T22:00:00Z')).toEqual([1, 200]);
  expect(await shownAt('2027-07-12T21:59:59Z')).toEqual([1, 200]);
  expect(await shownAt('2027-07-12T22:00:00Z')).toEqual([0, 404]);
  expect(await publisher.items('managed-deals')).toMatchObject([{id}]);
});

test('the code goes to signed-in users only', async () => {
  const {guest, publisher, resident, deal, slug} = await shop();
  const {id} = await publisher.create('deals', deal);
  expect((await (await resident()).get(`deals/${id}`)).body).toMatchObject({
    code: 'MATIN',
    entryName: 'Le Fournil',
  });
  expect((await guest.get(`deals/${id}`)).body).toMatchObject({
    code: null,
    hasCode: true,
  });
  expect((await guest.get('deals')).text).not.toContain('MATIN');
  expect((await site.app.inject(`/${slug}/deals/${id}`)).body).not.toContain(
    'MATIN',
  );
});

test('a deal may last one day but not end before it starts, also after an edit', async () => {
  const {publisher, deal} = await shop();
  expect(
    (await publisher.post('deals', {...deal, validTo: '2027-07-09'})).body
      .fields,
  ).toHaveProperty('validTo');
  const {id} = await publisher.create('deals', {
    ...deal,
    validTo: deal.validFrom,
  });
  expect(
    (await publisher.patch(`deals/${id}`, {validFrom: '2027-07-11'})).status,
  ).toBe(422);
  expect(
    (await publisher.patch(`deals/${id}`, {title: 'Café offert'})).body,
  ).toMatchObject({title: 'Café offert', code: 'MATIN'});
});

test('a publisher manages the deals of their own entry only', async () => {
  const {operator, publisher, deal, slug} = await shop();
  const rival = await operator.create('entries', {
    kind: 'merchant',
    name: 'Rival',
    category: 'bakery',
  });
  const theirs = await operator.create('deals', {...deal, entryId: rival.id});
  expect(
    (await publisher.post('deals', {...deal, entryId: rival.id})).status,
  ).toBe(403);
  expect(
    (await publisher.patch(`deals/${theirs.id}`, {title: 'Mine now'})).status,
  ).toBe(403);
  expect((await publisher.delete(`deals/${theirs.id}`)).status).toBe(403);
  expect(await publisher.items('managed-deals')).toEqual([]);
  expect(
    (await (await site.village()).operator.post('deals', deal)).status,
  ).toBe(404);
  expect(theirs.village).toBe(slug);
});

test('a deal outlives its author, and leaves with its entry', async () => {
  const {guest, operator, publisher, entry, deal} = await shop();
  await publisher.create('deals', deal);
  await publisher.delete('/me', {password: PASSWORD});
  expect(await guest.items('deals')).toHaveLength(1);
  await operator.delete(`entries/${entry.id}`);
  expect(await guest.items('deals')).toEqual([]);
});

test('a deal is pushed to the deals topic only once it is valid', async () => {
  const {guest, publisher, deal, slug} = await shop();
  const phone = await listen(guest, [villageTopic(slug, 'deals')]);
  const early = await publisher.create('deals', {
    ...deal,
    validFrom: '2027-07-12',
    push: true,
  });
  const valid = await publisher.create('deals', {...deal, push: true});
  expect([early.pushSent, valid.pushSent]).toEqual([false, true]);
  expect(await phone.received()).toMatchObject([{target: `deal:${valid.id}`}]);
});
