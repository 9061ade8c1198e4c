import {DAY_MS} from '@village/contract/time/days';

import {field, goOffline, openTab, press, shown} from './support/app';
import {dayIn, instantIn} from './support/days';
import {addEvent} from './support/events';
import {expect, test} from './support/fixtures';
import {addPoll} from './support/polls';

test('lists saved one day and opened offline two days later drop what has ended', async ({
  page,
  api,
  village,
  open,
  shot,
}) => {
  const [as, params] = [village.operator, {slug: village.slug}];
  const {id: entryId} = await api.addEntry(village);
  await addEvent(api, village, {
    title: 'Bal de demain',
    startAt: instantIn(1),
    endAt: instantIn(1.1),
  });
  await addEvent(api, village, {
    title: 'Loto de l’école',
    startAt: instantIn(5),
  });
  await addPoll(api, village);
  await api.call('POST /villages/:slug/deals', {
    as,
    params,
    body: {
      entryId,
      title: 'Croissant offert',
      validFrom: dayIn(0),
      validTo: dayIn(1),
    },
  });
  await api.call('POST /villages/:slug/announcements', {
    as,
    params,
    body: {title: 'Marché déplacé', body: 'Il aura lieu samedi.'},
  });

  await open();
  for (const text of [
    'Marché déplacé',
    'Bal de demain',
    'Croissant offert',
    /Quel jour/,
  ]) {
    await expect(shown(page, text)).toBeVisible();
  }
  await shot('home');
  await openTab(page, 'Agenda');
  await expect(shown(page, 'Bal de demain')).toBeVisible();
  await shot('agenda');

  await goOffline(page);
  await page.clock.setSystemTime(Date.now() + 2 * DAY_MS);
  for (const path of ['', '/agenda']) {
    await open(path);
    await expect(shown(page, 'Loto de l’école')).toBeVisible();
    await expect(shown(page, /Bal de demain|Croissant offert/)).toHaveCount(0);
  }
  await press(page, /Loto de l’école/);
  await expect(shown(page, 'De nombreux lots à gagner.')).toBeVisible();
});

test('the agenda filters by category and shows the past', async ({
  page,
  api,
  village,
  open,
  shot,
}) => {
  await addEvent(api, village, {
    title: 'Tournoi de pétanque',
    category: 'Sport',
  });
  await addEvent(api, village, {title: 'Concert', category: 'Culture'});
  await addEvent(api, village, {
    title: 'Vœux du maire',
    startAt: instantIn(-3),
  });
  await open('/agenda');
  await press(page, 'Sport');
  await expect(shown(page, /Tournoi|Concert|Vœux/)).toHaveText([
    'Tournoi de pétanque',
  ]);

  await press(page, /Tournoi de pétanque/);
  await shot('event');
  const download = page
    .context()
    .waitForEvent('request', request => request.url().endsWith('/event.ics'));
  await press(page, 'Add to my calendar');
  await download;

  await press(page, 'Back');
  await press(page, 'Sport');
  await press(page, 'Past');
  await expect(shown(page, /Tournoi|Concert|Vœux/)).toHaveText([
    'Vœux du maire',
  ]);
});

test('an event is duplicated to a new date, and lasts as long', async ({
  page,
  api,
  village,
  open,
}) => {
  const {id} = await addEvent(api, village, {
    startAt: '2027-01-02T19:00:00Z',
    endAt: '2027-01-02T21:30:00Z',
  });
  await open(`/events/${id}`, {as: village.operator});
  await press(page, 'More actions');
  await press(page, 'Duplicate to a new date');
  await field(page, 'Starts, day').fill(dayIn(10));
  await field(page, 'Starts, time').fill('18:00');
  await press(page, 'Publish');
  await expect(shown(page, /18:00\s–\s20:30/)).toBeVisible();
});

test('a publisher sees how many pushes are left, and can still post with none', async ({
  page,
  api,
  village,
  open,
  shot,
}) => {
  const [entry, baker] = [await api.addEntry(village), await api.signUp()];
  await api.addPublisher(village, entry, baker);
  const body = {title: 'Fermé lundi', body: 'Nous rouvrons mardi.', push: true};
  const push = () =>
    api.call('POST /villages/:slug/announcements', {
      as: baker,
      params: {slug: village.slug},
      body,
    });
  await push();
  await push();

  await open('/announcement-form', {as: baker});
  await expect(shown(page, /You have 1 left this week/)).toBeVisible();
  await field(page, 'Title').fill('Galettes');
  await field(page, 'Text').fill('Elles sortent du four.');
  await page.getByRole('switch', {name: 'Send a notification'}).click();
  await shot('announcement-form');
  await push();
  await press(page, 'Publish');
  await expect(
    shown(page, 'Published, but with no notification.'),
  ).toBeVisible();
  await expect(shown(page, 'Galettes')).toBeVisible();
});
