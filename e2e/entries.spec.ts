import {writeFile} from 'node:fs/promises';

import {choosePhotos, field, press, shown} from './support/app';
import {card, search} from './support/directory';
import {expect, test} from './support/fixtures';

test('the operator edits, deletes and restores an entry', async ({
  page,
  village,
  api,
  open,
}) => {
  const {id} = await api.addEntry(village, {phone: '0261910001'});
  await api.addEntry(village, {name: 'Garage de la Gare', category: 'Garage'});
  const as = village.operator;
  const params = {slug: village.slug, id};

  await open('/console/entries', {as});
  await search(page, 'moulin');
  await expect(card(page, 'Garage de la Gare')).toBeHidden();
  await card(page, 'Boulangerie du Moulin').click();
  await field(page, 'Position').fill('près du pont');
  await field(page, 'Social links').fill('facebook.com/moulin\npas-un-lien');
  await press(page, 'Save');
  await expect(shown(page, /^Give the latitude/)).toBeVisible();
  await expect(shown(page, /^Enter a web address/)).toBeVisible();

  // Someone else's change, made while the form is open, must survive it.
  await api.call('PATCH /villages/:slug/entries/:id', {
    as,
    params,
    body: {phone: '0261910009'},
  });
  await field(page, 'Position').fill('47,7283 0,5726');
  await field(page, 'Social links').fill('facebook.com/moulin');
  await press(page, 'Save');
  await expect(shown(page, 'Entry saved')).toBeVisible();

  await press(page, 'Actions for Boulangerie du Moulin');
  await page.getByRole('dialog').getByText('Delete').click();
  await page
    .getByRole('dialog', {name: /^Delete “/})
    .getByRole('button', {name: 'Delete'})
    .click();
  await expect(shown(page, 'No entries here')).toBeVisible();
  await page.getByRole('radio', {name: 'Deleted'}).click();
  await press(page, 'Restore Boulangerie du Moulin');
  await expect(shown(page, 'Entry restored')).toBeVisible();

  expect(
    await api.call('GET /villages/:slug/entries/:id', {params}),
  ).toMatchObject({
    lat: 47.7283,
    lng: 0.5726,
    phone: '0261910009',
    socialLinks: ['https://facebook.com/moulin'],
  });
});

test('a long directory draws only the rows in sight', async ({
  page,
  village,
  api,
  open,
}, testInfo) => {
  const file = testInfo.outputPath('shops.csv');
  const rows = Array.from({length: 4999}, (_, n) => `Boutique ${n};Fleuriste`);
  await writeFile(file, ['Nom;Activité', ...rows, 'Zinc;Bar'].join('\n'));
  await api.cli('import', village.slug, file);

  await open('/directory');
  await expect(shown(page, /^5.?000 results/)).toBeVisible();
  expect(await card(page, 'Boutique').count()).toBeLessThan(100);
  await page.getByRole('searchbox').pressSequentially('zinc');
  await expect(card(page, 'Zinc')).toBeVisible();
});

test('an entry gets a logo and the position of the device', async ({
  page,
  village,
  api,
  open,
}) => {
  const {id} = await api.addEntry(village);
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({latitude: 47.731, longitude: 0.571});

  await open(`/directory/${id}`, {as: village.operator});
  await press(page, 'Edit the entry');
  await choosePhotos(page);
  await press(page, 'Use my position');
  await expect(field(page, 'Position')).toHaveValue('47.731, 0.571');
  await press(page, 'Save');

  await expect(card(page, 'Map')).toBeVisible();
  await expect(page.locator('img[src*="/photos/"]:visible')).toBeVisible();
});
