import {entryTopic, villageTopic} from '@village/contract/notifications/topics';
import {DAY_MS} from '@village/contract/time/days';
import {expect, test} from 'vitest';

import {listen} from '../../test/device';
import {useSite} from '../../test/site';

const site = useSite();

const news = {
  title: 'Cours annulé',
  body: 'Pas de cours ce mercredi.',
  push: true,
};

async function club() {
  const village = await site.village();
  const entry = await village.entry();
  return {...village, entry, publisher: await village.publisher(entry)};
}

test('a fourth push in 7 days is refused, also at once, while its announcement is kept', async () => {
  const {publisher, guest, entry} = await club();
  site.travel(0);
  const phone = await listen(guest, [entryTopic(entry)]);
  const posted = await Promise.all(
    [1, 2, 3, 4].map(() => publisher.create('announcements', news)),
  );
  expect(posted.filter(announcement => announcement.pushSent)).toHaveLength(3);
  expect([
    (await guest.items('announcements')).length,
    (await phone.received()).length,
  ]).toEqual([4, 3]);

  site.travel(7 * DAY_MS - 1);
  expect((await publisher.create('announcements', news)).pushSent).toBe(false);
  site.travel(1);
  expect((await publisher.create('announcements', news)).pushSent).toBe(true);
});

test('the town hall’s go to the alerts, without limit, and a publisher’s do not', async () => {
  const {operator, publisher, guest, slug} = await club();
  const phone = await listen(guest, [villageTopic(slug, 'alerts')]);
  await publisher.create('announcements', news);
  await Promise.all(
    [1, 2, 3, 4].map(() => operator.create('announcements', news)),
  );
  expect(await phone.received()).toHaveLength(4);
});

test('an edit changes the text and pushes nothing again', async () => {
  const {publisher, guest, entry} = await club();
  const phone = await listen(guest, [entryTopic(entry)]);
  const {id} = await publisher.create('announcements', news);
  await publisher.patch(`announcements/${id}`, {
    title: 'Cours reporté',
    push: true,
  });
  expect((await guest.get(`announcements/${id}`)).body).toMatchObject({
    title: 'Cours reporté',
    body: news.body,
  });
  expect(await phone.received()).toHaveLength(1);
});
