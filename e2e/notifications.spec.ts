import type {Page} from '@playwright/test';

import {field, goOffline, openTab, press, shown, signIn} from './support/app';
import {expect, test} from './support/fixtures';
import {
  answerPermission,
  changingTopics,
  listening,
  sendPush,
  toastOf,
} from './support/push';

const topic = (page: Page, name: string) =>
  page.getByRole('switch', {name: new RegExp(`^${name}`)});
const bell = (page: Page) => page.getByRole('button', {name: /^Notifications/});

test('the bell lists pushes; a topic switched off gives nothing; none is lost offline', async ({
  page,
  api,
  village,
  open,
  shot,
}) => {
  await Promise.all([listening(page), open('')]);
  await bell(page).click();
  await expect(shown(page, 'No notifications yet')).toBeVisible();
  await shot('bell-empty');
  await press(page, 'Choose my topics');
  await changingTopics(page, () => topic(page, 'Lost/Found').click());
  await press(page, 'Back');
  await press(page, 'Back');

  await sendPush(api, village, 'lostfound', {title: 'Chat perdu'});
  await sendPush(api, village, 'alerts', {title: 'Coupure d’eau'});
  await expect(toastOf(page, 'Coupure d’eau')).toBeVisible();
  await expect(bell(page)).toHaveAccessibleName('Notifications (1)');
  await shot('arrival');

  const backOnline = await goOffline(page);
  await page.reload();
  await sendPush(api, village, 'alerts', {title: 'Route barrée'});
  await expect(bell(page)).toHaveAccessibleName('Notifications (1)');
  await backOnline();
  await expect(bell(page)).toHaveAccessibleName('Notifications (2)');
  await toastOf(page, 'Route barrée').getByRole('button').click();
  await expect(page).toHaveURL(/\/notifications$/);
  await expect(shown(page, 'Coupure d’eau')).toBeVisible();
  await expect(page.getByText('Chat perdu')).toHaveCount(0);
  await shot('bell');

  await Promise.all([listening(page), open('')]);
  await expect(bell(page)).toHaveAccessibleName('Notifications');
  await expect(toastOf(page, 'Route barrée')).toHaveCount(0);
});

test('the permission is asked from Home, and a refusal is explained', async ({
  page,
  open,
  shot,
}) => {
  await answerPermission(page, 'denied');
  await open('');
  await expect(shown(page, 'Never miss an alert')).toBeVisible();
  await shot('permission-card');
  await press(page, 'Turn on');
  await expect(shown(page, 'Never miss an alert')).toHaveCount(0);

  await openTab(page, 'More');
  await press(page, 'Notification topics');
  await expect(shown(page, 'Notifications are disabled')).toBeVisible();
  await expect(topic(page, 'Village alerts')).toBeChecked();
  await shot('topics-refused');
});

test('an account’s topics come to its next device', async ({
  page,
  api,
  open,
  openAs,
}) => {
  const marie = await api.signUp('Marie');
  await Promise.all([listening(page), open('', {as: marie})]);
  await openTab(page, 'More');
  await press(page, 'Notification topics');
  await changingTopics(page, () => topic(page, 'Deals').click());
  await changingTopics(page, () => topic(page, 'Lost/Found').click());

  const tablet = await openAs(null, '/more');
  await press(tablet, /^Account/);
  await press(tablet, 'Sign in');
  await signIn(tablet, marie);
  await press(tablet, 'Notification topics');
  await expect(topic(tablet, 'Deals')).toBeChecked();
  await expect(topic(tablet, 'Lost/Found')).not.toBeChecked();
});

test('a follower gets a club’s news from its publisher, and a tap opens it', async ({
  page,
  api,
  village,
  open,
  openAs,
}) => {
  const club = await api.addEntry(village, {
    kind: 'association',
    name: 'Judo Club',
    category: 'Sport',
  });
  const president = await api.signUp('Paul');
  const params = {slug: village.slug};
  const {id} = await api.call('POST /villages/:slug/publisher-requests', {
    as: president,
    params,
    body: {entryId: club.id, message: 'Je préside le club.'},
  });
  await api.call('PATCH /villages/:slug/publisher-requests/:id', {
    as: village.operator,
    params: {...params, id},
    body: {status: 'approved'},
  });
  await Promise.all([listening(page), open(`/directory/${club.id}`)]);
  await changingTopics(page, () => press(page, 'Follow'));

  const desk = await openAs(president, '/announcement-form?entryId=' + club.id);
  await field(desk, 'Title').fill('Cours annulé');
  await field(desk, 'Text').fill('Pas de judo ce mercredi.');
  await desk.getByRole('switch').click();
  await press(desk, 'Publish');

  await toastOf(page, 'Cours annulé').getByRole('button').click();
  await expect(page).toHaveURL(/\/announcements\/\w+$/);
  await expect(shown(page, 'Pas de judo ce mercredi.')).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByRole('button', {name: 'Following'})).toBeVisible();
});

test.describe('in French', () => {
  test.use({locale: 'fr-FR'});

  test('the operator writes a push about an entry, then withdraws it', async ({
    page,
    api,
    village,
    open,
    shot,
  }) => {
    const entry = await api.addEntry(village);
    await Promise.all([listening(page), open('', {as: village.operator})]);
    await open('/console');
    await press(page, 'Envoyer une notification');
    await field(page, 'Titre').fill('Réouverture');
    await field(page, 'Message').fill('La boulangerie rouvre mardi à 7 h.');
    await press(page, /^La notification ouvre/);
    await page.getByRole('radio', {name: 'Une fiche de l’annuaire'}).click();
    await press(page, 'Envoyer');
    await expect(page.getByRole('alert')).toBeVisible();
    await shot('composer');
    await press(page, /^Contenu à ouvrir/);
    await page.getByRole('radio', {name: 'Boulangerie du Moulin'}).click();
    await press(page, 'Envoyer');
    await toastOf(page, 'Réouverture').getByRole('button').click();
    await expect(page).toHaveURL(new RegExp(`/directory/${entry.id}$`));

    await open('/console/push');
    await press(page, 'Retirer « Réouverture »');
    await shot('composer-withdraw');
    await press(page, 'Retirer');
    await expect(shown(page, 'Derniers envois')).toHaveCount(0);
  });
});
