import {choosePhotos, field, openTab, press, shown} from './support/app';
import {expect, test} from './support/fixtures';

const BANNER = 'Offline – showing saved data';

test('the operator writes the village page through a failed upload', async ({
  page,
  village,
  open,
  openAs,
  shot,
}) => {
  await open('/about', {as: village.operator});
  await press(page, 'Edit the page');
  await field(page, 'Phone').fill('02 61 91 00 01');
  await field(page, 'Address').fill('1 place de la Mairie');
  await field(page, 'Words of welcome').fill('Bienvenue à Valmoulin !');
  await press(page, 'Back');
  await shot('leave-question');
  await press(page, 'Keep editing');

  await page.route('**/photos', route => route.fulfill({status: 500}));
  await choosePhotos(page);
  await expect(page.getByRole('button', {name: 'Retry photo 1'})).toBeVisible();
  await shot('village-form');
  await page.unroute('**/photos');
  await press(page, 'Save');
  await expect(page).toHaveURL(/\/about$/);
  await expect(shown(page, 'Bienvenue à Valmoulin !')).toBeVisible();

  const guest = await openAs(null, '/about');
  await expect(shown(guest, '02 61 91 00 01')).toBeVisible();
  await expect(
    guest.locator('img[src*="/api/v1/photos/"]:visible'),
  ).toBeVisible();
  await shot('about', guest);
});

test('an unreachable server shows saved data under a banner that clears by itself', async ({
  page,
  village,
  open,
  shot,
}) => {
  await open('/about', {as: village.operator});
  const edit = page.getByRole('button', {name: 'Edit the page'});
  await expect(edit).toBeEnabled();

  await page.route('**/api/**', route => route.abort());
  await page.reload();
  await expect(shown(page, BANNER)).toBeVisible();
  await expect(shown(page, /^Updated /)).toBeVisible();
  await expect(page.getByRole('heading', {name: village.name})).toBeVisible();
  await expect(edit).toBeDisabled();
  await shot('offline');

  await page.unroute('**/api/**');
  await expect(edit).toBeEnabled();
  await expect(shown(page, BANNER)).toBeHidden();
});

test('a link to another village is a visit, and guards follow the village', async ({
  page,
  api,
  village,
  open,
  shot,
}) => {
  const other = await api.addVillage({name: 'Sainte-Orme'});
  await open('/more', {as: village.operator});
  await expect(
    page.getByRole('button', {name: 'Operator console'}),
  ).toBeVisible();

  await open('/console', {village: other});
  await expect(shown(page, 'Restricted access')).toBeVisible();
  await open('/agenda', {village: other});
  await openTab(page, 'More');
  await expect(page).toHaveURL(`/${other.slug}/more`);
  await expect(page.getByRole('button', {name: /^Account/})).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'Operator console'}),
  ).toBeHidden();
  await shot('visit');
  await press(page, /^Visiting Sainte-Orme/);
  await expect(page).toHaveURL(`/${village.slug}`);

  await page.goto('/');
  await expect(page).toHaveURL(`/${village.slug}`);
});

test('the browser’s back button asks before typed text is lost', async ({
  page,
  village,
  open,
}) => {
  await open('/about', {as: village.operator});
  await press(page, 'Edit the page');
  await field(page, 'Address').fill('1 place de la Mairie');
  await page.goBack();
  await press(page, 'Keep editing');
  await expect(page).toHaveURL(/\/console\/village$/);
  await expect(field(page, 'Address')).toHaveValue('1 place de la Mairie');

  await page.goBack();
  await press(page, 'Leave');
  await expect(page).toHaveURL(/\/about$/);
});
