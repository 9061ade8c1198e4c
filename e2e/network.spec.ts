import {field, goOffline, openTab, press, shown} from './support/app';
import {expect, test} from './support/fixtures';

// Far from the other tests' villages, which share the server.
let pairs = 0;

async function twoVillages(api) {
  const [lat, lng] = [43, ++pairs];
  const [home, next] = await Promise.all([
    api.addVillage({name: 'Valmoulin', lat, lng}),
    api.addVillage({name: 'Pont-des-Saules', lat: lat + 0.036, lng}),
  ]);
  await api.addEntry(home, {name: 'Boulangerie du Moulin'});
  await api.addEntry(next, {name: 'Au Bon Levain'});
  return {home, next};
}

test('a resident visits a neighbour, returns home, and reads a followed one offline', async ({
  page,
  api,
  open,
  shot,
}) => {
  const {home, next} = await twoVillages(api);
  await api.cli('link', home.slug, next.slug);
  await open('/more', {village: home});
  await press(page, 'Nearby villages');
  const saved = page.waitForResponse(`**/villages/${next.slug}/entries`);
  await press(page, 'Follow Pont-des-Saules');
  await (await saved).finished();
  await expect(shown(page, 'Following')).toBeVisible();
  await shot('network');

  await goOffline(page);
  await press(page, /^Pont-des-Saules 4 km/);
  await openTab(page, 'Directory');
  await expect(shown(page, 'Au Bon Levain')).toBeVisible();
  await expect(shown(page, 'Boulangerie du Moulin')).toHaveCount(0);
  await shot('visit');

  await press(page, /Visiting Pont-des-Saules/);
  await openTab(page, 'Directory');
  await expect(shown(page, 'Boulangerie du Moulin')).toBeVisible();
  await expect(shown(page, /Visiting/)).toHaveCount(0);
});

test('a link to another village opens as a visit, and the home village stays', async ({
  page,
  api,
  open,
}) => {
  const {home, next} = await twoVillages(api);
  await open('/directory', {village: home});
  await expect(shown(page, 'Boulangerie du Moulin')).toBeVisible();
  await open('/directory', {village: next});
  await expect(shown(page, /Visiting Pont-des-Saules/)).toBeVisible();
  await page.goto('/');
  await expect(page).toHaveURL(new RegExp(`/${home.slug}$`));
});

test('two operators link their villages, then one unlinks', async ({
  page,
  api,
  open,
  openAs,
  shot,
}) => {
  const {home, next} = await twoVillages(api);
  const nearbyShops = async () =>
    (
      await api.call('GET /villages/:slug/entries', {
        params: {slug: home.slug},
        query: {scope: 'nearby'},
      })
    ).items.length;

  await open('/console/neighbours', {village: home, as: home.operator});
  await page
    .getByRole('button', {name: 'Invite, Pont-des-Saules'})
    .first()
    .click();
  await expect(shown(page, 'Invitation sent')).toBeVisible();
  expect(await nearbyShops()).toBe(1);

  const theirs = await openAs(next.operator, '/console/neighbours', {
    village: next,
  });
  await expect(shown(theirs, 'Invites you')).toBeVisible();
  await shot('neighbours', theirs);
  await press(theirs, 'Accept, Valmoulin');
  await expect.poll(nearbyShops).toBe(2);

  await press(theirs, 'Unlink, Valmoulin');
  await press(theirs, 'Unlink');
  await expect.poll(nearbyShops).toBe(1);
});

test('the operator lists a village that is hosted elsewhere', async ({
  page,
  village,
  open,
}) => {
  await open('/console/neighbours', {as: village.operator});
  await press(page, 'Add a village');
  await field(page, 'Village name').fill('Les Trois-Puits');
  await field(page, 'Position').fill('48.0, 0.57');
  await field(page, 'Website').fill('trois-puits.example.org');
  await press(page, 'Save');
  await expect(shown(page, 'Les Trois-Puits')).toBeVisible();

  await open('/network');
  await page.getByPlaceholder('Name or postcode').fill('trois puits');
  await expect(
    page.getByRole('button', {name: 'Les Trois-Puits 30 km · has its own app'}),
  ).toBeVisible();
});
