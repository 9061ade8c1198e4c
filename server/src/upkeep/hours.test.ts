import {expect, test} from 'vitest';

import {useSite} from '../../test/site';

const site = useSite();

test('a publisher confirms their own hours, and residents see when', async () => {
  site.setTime('2027-01-04T10:00:00Z');
  const village = await site.village();
  const entry = await village.entry({hours: 'Mo-Fr 09:00-12:00'});
  const other = await village.entry();
  const owner = await village.publisher(entry);
  await village.guest.items('entries');

  site.setTime('2027-01-04T15:00:00Z');
  expect((await owner.post(`entries/${entry.id}/confirm-hours`)).status).toBe(
    200,
  );
  expect(await village.guest.items('entries')).toContainEqual(
    expect.objectContaining({
      id: entry.id,
      hoursConfirmedAt: '2027-01-04T15:00:00.000Z',
    }),
  );
  const confirmOther = `entries/${other.id}/confirm-hours`;
  expect((await owner.post(confirmOther)).status).toBe(403);
  expect((await village.operator.post(confirmOther)).body.code).toBe(
    'no_hours',
  );
});

test('a closure follows the village’s calendar and ends by itself', async () => {
  const village = await site.village({
    insee: '97411',
    timezone: 'Indian/Reunion',
  });
  const entry = await village.entry({hours: '24/7'});
  const owner = await village.publisher(entry);
  await owner.patch(`entries/${entry.id}`, {
    closure: {from: '2027-01-11', until: '2027-01-18'},
  });

  const openAt = async instant =>
    (await village.guest.items(`entries?openAt=${instant}`)).length === 1;
  expect(await openAt('2027-01-10T19:59:00Z')).toBe(true);
  expect(await openAt('2027-01-10T20:00:00Z')).toBe(false);
  expect(await openAt('2027-01-18T19:59:00Z')).toBe(false);
  expect(await openAt('2027-01-18T20:00:00Z')).toBe(true);
});
