import {field, goOffline, openTab, press, shown, signIn} from './support/app';
import {ALWAYS_OPEN, AWAY, card, dayFromNow, search} from './support/directory';
import {expect, test} from './support/fixtures';
import {catchLinks} from './support/outside';

test('a guest finds what is open, calls it, and finds it again offline', async ({
  page,
  village,
  api,
  open,
}) => {
  await api.addEntry(village, AWAY);
  await api.addEntry(village, {name: 'Au Bon Levain', ...ALWAYS_OPEN});
  await api.addEntry(village, {
    name: 'Pharmacie Centrale',
    category: 'Pharmacie',
    address: '2 Grande Rue',
    phone: '02 61 91 00 02',
  });
  const links = await catchLinks(page);
  await open('/directory');
  await expect(shown(page, '3 results')).toBeVisible();

  await search(page, 'où acheter du pain');
  await expect(shown(page, '2 results')).toBeVisible();
  await expect(card(page, 'Boulangerie du Moulin')).toContainText('Away until');
  await press(page, 'Open now');
  await expect(shown(page, '1 result')).toBeVisible();
  await expect(card(page, 'Au Bon Levain')).toContainText('Open 24 hours');
  await press(page, 'Open now');
  await search(page, 'xqzwk');
  await expect(shown(page, 'Nothing found')).toBeVisible();

  await goOffline(page);
  await page.reload();
  await expect(shown(page, 'Offline – showing saved data')).toBeVisible();
  await search(page, 'farmacie');
  await card(page, 'Pharmacie Centrale').click();
  await expect(shown(page, '02 61 91 00 02')).toBeVisible();
  await press(page, 'Call');
  await press(page, 'Map');
  await expect
    .poll(() => links)
    .toEqual(['tel:0261910002', expect.stringContaining('Valmoulin')]);
});

test('a guest’s favourites join the account at sign-in', async ({
  page,
  village,
  api,
  open,
}) => {
  const bakery = await api.addEntry(village);
  await api.addEntry(village, {name: 'Au Bon Levain'});
  const marie = await api.signUp('Marie');
  const inAccount = async () =>
    (await api.call('GET /me', {as: marie})).favourites;

  await open(`/directory/${bakery.id}`);
  await press(page, 'Add to favourites');
  await expect(card(page, 'Remove from favourites')).toBeVisible();
  await open('/directory?favourites=1');
  await expect(shown(page, '1 result')).toBeVisible();

  await openTab(page, 'More');
  await press(page, /^Account/);
  await press(page, 'Sign in');
  await signIn(page, marie);
  await expect.poll(inAccount).toEqual([bakery.id]);

  await press(page, 'Back');
  await openTab(page, 'Directory');
  await card(page, 'Boulangerie du Moulin').click();
  const reconnect = await goOffline(page);
  await press(page, 'Remove from favourites');
  await expect(card(page, 'Add to favourites')).toBeVisible();
  await reconnect();
  await expect.poll(inAccount).toEqual([]);
});

test('a parent finds what an 8-year-old can do on Wednesday', async ({
  page,
  village,
  api,
  open,
}) => {
  const club = {kind: 'association', category: 'Sport'};
  await api.addEntry(village, {
    ...club,
    name: 'Union sportive',
    activities: [
      {name: 'Judo', weekday: 2, startTime: '14:00', minAge: 6, maxAge: 12},
      {name: 'Course à pied', weekday: 6},
    ],
  });
  await api.addEntry(village, {
    ...club,
    name: 'Gym pour tous',
    activities: [
      {name: 'Éveil', weekday: 0, maxAge: 10},
      {name: 'Gym douce', weekday: 2, minAge: 60},
    ],
    volunteerCalls: [{text: 'Tenir la buvette', until: dayFromNow(5)}],
  });
  await open('/directory?q=judo');
  await press(page, 'See 1 association');
  await expect(card(page, 'Union sportive')).toContainText('Judo');
  await search(page, '');

  await goOffline(page);
  await press(page, 'Age');
  await field(page, 'Age of the person').fill('8');
  await page.getByRole('radio', {name: 'Wednesday'}).click();
  await press(page, 'Show results');
  await expect(shown(page, '1 result')).toBeVisible();
  await expect(card(page, 'Union sportive')).toContainText(
    /Judo · Wednesday .* · ages 6 to 12/,
  );
  await expect(shown(page, 'Course à pied')).toBeHidden();

  await press(page, 'Needs volunteers');
  await press(page, 'Clear the filters');
  await press(page, 'Needs volunteers');
  await expect(card(page, 'Gym pour tous')).toContainText('Tenir la buvette');
  await expect(card(page, 'Union sportive')).toBeHidden();
});

test('closed here, open nearby', async ({page, village, api, open}) => {
  const neighbour = await api.addVillage({
    name: 'Pont-des-Saules',
    lat: 47.766,
  });
  await api.cli('link', village.slug, neighbour.slug);
  await api.addEntry(village, AWAY);
  await api.addEntry(neighbour, {name: 'Au Bon Levain', ...ALWAYS_OPEN});
  await api.addEntry(neighbour, {name: 'Le Fournil', ...AWAY});

  await open('/directory');
  await search(page, 'pain');
  await expect(page.getByRole('heading', {name: 'Open nearby'})).toBeVisible();
  await expect(card(page, 'Au Bon Levain')).toContainText(
    /Pont-des-Saules · 4\skm/,
  );
  await expect(card(page, 'Le Fournil')).toBeHidden();

  await press(page, 'Nearby');
  await expect(shown(page, '3 results')).toBeVisible();
  await card(page, 'Le Fournil').click();
  await expect(page).toHaveURL(new RegExp(`/${neighbour.slug}/directory/.`));
  await expect(page.getByRole('heading', {name: 'Le Fournil'})).toBeVisible();
});
