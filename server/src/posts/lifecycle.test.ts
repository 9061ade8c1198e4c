import {DAY_MS} from '@village/contract/time/days';
import {describe, expect, test} from 'vitest';

import {listen} from '../../test/device';
import {POST_TYPES} from '../../test/posts';
import {PASSWORD, useSite} from '../../test/site';

const site = useSite();
const START = Date.parse('2027-03-01T10:00:00Z');

describe.each(POST_TYPES)('$path', ({path, aPost, lifeDays, quota, live}) => {
  const END = START + lifeDays * DAY_MS;

  async function posted() {
    site.setTime(START);
    const village = await site.village();
    const owner = await village.resident();
    const post = await owner.create(
      path,
      aPost({
        photos: [await owner.photo()],
        contactMode: 'phone',
        phone: '0639980001',
      }),
    );
    return {...village, village, owner, post, url: `${path}/${post.id}`};
  }

  test(`after ${lifeDays} days it leaves the list and loses its phone, with no write`, async () => {
    const {guest, owner, post, url} = await posted();
    site.setTime(END - 1);
    expect(await guest.items(path)).toHaveLength(1);
    expect((await guest.get(url)).body.phone).toBe('0639980001');
    site.setTime(END);
    expect(await guest.items(path)).toEqual([]);
    expect((await guest.get(url)).body.phone).toBeNull();
    expect(await owner.items('/me/posts')).toMatchObject([
      {id: post.id, status: path === 'classifieds' ? 'expired' : 'open'},
    ]);
  });

  test('renewal opens 7 days before the end, and gives a full period', async () => {
    const {owner, url} = await posted();
    site.setTime(END - 7 * DAY_MS - 1);
    expect((await owner.post(`${url}/renew`)).status).toBe(409);
    site.setTime(END - 7 * DAY_MS);
    const {body} = await owner.post(`${url}/renew`);
    expect(Date.parse(body.expiresAt)).toBe(Date.now() + lifeDays * DAY_MS);
  });

  test('an expired post frees its place, and is renewed only within the quota', async () => {
    const {guest, owner, url} = await posted();
    site.setTime(END);
    const others = [];
    while (others.length < quota) {
      others.push(await owner.create(path, aPost()));
    }
    expect((await owner.post(`${url}/renew`)).body.code).toBe('quota_reached');
    await owner.delete(`${path}/${others[0].id}`);
    expect((await owner.post(`${url}/renew`)).body.status).toBe(live);
    expect(await guest.items(path)).toHaveLength(quota);
  });

  test('its owner is reminded once a period, 3 days before the end', async () => {
    const {owner, url} = await posted();
    const phone = await listen(owner);
    const remindersAt = async instant => {
      site.setTime(instant);
      await site.runJob('remind of expiring posts');
      return (await phone.received()).length;
    };
    expect(await remindersAt(END - 3 * DAY_MS - 1)).toBe(0);
    expect(await remindersAt(END - 3 * DAY_MS)).toBe(1);
    expect(await remindersAt(END - DAY_MS)).toBe(0);
    const {expiresAt} = (await owner.post(`${url}/renew`)).body;
    expect(await remindersAt(Date.parse(expiresAt) - DAY_MS)).toBe(1);
  });

  test('a hidden post and its photos show to its owner and its operator only', async () => {
    const {village, guest, operator, owner, post, url} = await posted();
    const neighbour = await site.village();
    await site.link(village, neighbour);
    const stranger = await village.resident();
    expect((await stranger.patch(url, {status: 'hidden'})).status).toBe(403);
    expect((await operator.patch(url, {status: 'hidden'})).status).toBe(200);

    expect(await guest.items(path)).toEqual([]);
    expect((await guest.get(post.photos[0])).status).toBe(404);
    expect(
      (await site.app.inject(`/${village.slug}/${url}`)).body,
    ).not.toContain(post.title);
    for (const client of [guest, stranger, neighbour.operator.in(village)]) {
      expect((await client.get(url)).status).toBe(404);
    }
    for (const client of [owner, operator]) {
      const {status, photos} = (await client.get(url)).body;
      expect(status).toBe('hidden');
      expect((await guest.get(photos[0])).status).toBe(200);
    }

    await operator.patch(url, {status: live});
    expect(await guest.items(path)).toHaveLength(1);
    expect((await guest.get(post.photos[0])).status).toBe(200);
  });

  test('editing or renewing never unhides', async () => {
    const {guest, operator, owner, url} = await posted();
    await operator.patch(url, {status: 'hidden'});
    site.setTime(END - DAY_MS);
    const added = await owner.photo();
    const {photos} = (await owner.get(url)).body;
    const edited = await owner.patch(url, {photos: [...photos, added]});
    expect(edited.body).toMatchObject({status: 'hidden', photos: {length: 2}});
    expect((await guest.get(added)).status).toBe(404);
    expect((await owner.patch(url, {status: live})).status).toBe(403);
    expect((await owner.post(`${url}/renew`)).body.status).toBe('hidden');
    expect(await guest.items(path)).toEqual([]);
  });

  test.each([
    ['deleting it', ({owner, url}) => owner.delete(url)],
    [
      'deleting its account',
      ({owner}) => owner.delete('/me', {password: PASSWORD}),
    ],
  ])('%s removes its photos and notifications', async (_, remove) => {
    const scene = await posted();
    const {guest, post, url} = scene;
    site.setTime(END - DAY_MS);
    await site.runJob('remind of expiring posts');
    expect(await guest.items(path)).toHaveLength(1);
    expect((await remove(scene)).status).toBe(204);
    expect(await guest.items(path)).toEqual([]);
    expect((await guest.get(url)).status).toBe(404);
    expect((await guest.get(post.photos[0])).status).toBe(404);
    expect(
      await site.db
        .selectFrom('notifications')
        .select('id')
        .where('village', '=', scene.slug)
        .execute(),
    ).toEqual([]);
  });

  test('it is purged, with its photos, 180 days after it expired', async () => {
    const {guest, post, url} = await posted();
    const statusesAt = async instant => {
      site.setTime(instant);
      await site.runJob('purge old posts');
      return [
        (await guest.get(url)).status,
        (await guest.get(post.photos[0])).status,
      ];
    };
    expect(await statusesAt(END + 180 * DAY_MS)).toEqual([200, 200]);
    expect(await statusesAt(END + 180 * DAY_MS + 1)).toEqual([404, 404]);
  });
});
