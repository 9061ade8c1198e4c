import {readFile} from 'node:fs/promises';

import type {Page} from '@playwright/test';

import {expect, test} from './support/fixtures';

const SHOPS = `Liste des commerçants;;;
;;;
Enseigne;Activité;Adresse;Pour nous joindre
Fournil des Saules;Boulangerie;4 rue du Four;261910011
Garage du Gué;Garage;ZA du Gué;à venir
Salon Capucine;Coiffeuse;9 rue Basse;02.61.91.00.13
Fournil des Saules;Boulangerie;4, rue du four;
`;

const CLUBS = `Association,Adresse,Portable
Les Archers du Val,2 impasse des Lilas,06 39 98 00 21
Chorale La Cantilène,8 rue Haute,06 39 98 00 22
`;

/** The file is UTF-8 with a byte-order mark, as Excel saves it. */
async function chooseFile(
  page: Page,
  label: string,
  name: string,
  text: string,
) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: label}).click();
  await (
    await chooser
  ).setFiles({
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(`\ufeff${text}`),
  });
}

test('a secretary previews, corrects, imports, exports and undoes a list', async ({
  page,
  village,
  api,
  open,
  shot,
}) => {
  const entries = async () =>
    (
      await api.call('GET /villages/:slug/entries', {
        params: {slug: village.slug},
      })
    ).items;
  await open('/console', {as: village.operator});
  await page.getByRole('button', {name: 'Import and export'}).click();

  await chooseFile(page, 'Choose a file', 'scan.csv', '%PDF-1.7');
  await expect(page.getByRole('alert')).toContainText('not a CSV');
  await shot('import-refused');

  await chooseFile(page, 'Choose a file', 'liste.csv', SHOPS);
  await expect(page.getByText('Duplicate of row 4.')).toBeVisible();
  await expect(page.getByText('1 column is not imported')).toBeVisible();

  await page.getByRole('tab', {name: 'Columns'}).click();
  await page.getByRole('button', {name: /^Pour nous joindre/}).click();
  await page.getByRole('radio', {name: 'Phone'}).click();
  await shot('import-columns');
  await page.getByRole('tab', {name: 'Rows'}).click();
  await expect(
    page.getByRole('checkbox', {name: /Garage du Gué/}),
  ).toContainText('not a French phone number');

  await page.getByRole('checkbox', {name: /Salon Capucine/}).click();
  await shot('import-rows');
  expect(await entries()).toEqual([]);
  await page.getByRole('button', {name: 'Import 2 entries'}).click();
  await expect(page.getByText('2 rows skipped')).toBeVisible();
  await shot('import-result');
  expect(await entries()).toMatchObject([
    {name: 'Fournil des Saules', category: 'bakery', phone: '0261910011'},
    {name: 'Garage du Gué', phone: null},
  ]);

  await page.getByRole('button', {name: 'Done'}).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', {name: 'Download the file'}).click();
  const exported = await readFile(await (await download).path(), 'utf8');
  expect(exported).toMatch(/^\ufeffNom;.*\r\nFournil des Saules;Commerce;/);
  await shot('import-home');

  await page.getByRole('button', {name: 'Undo this import'}).click();
  await page.getByRole('button', {name: 'Yes, undo it'}).click();
  await expect(page.getByText('2 entries removed')).toBeVisible();
  expect(await entries()).toEqual([]);
});

test('a long list with no header is mapped by hand and drawn a screen at a time', async ({
  page,
  village,
  open,
  shot,
}) => {
  const rows = Array.from(
    {length: 5001},
    (_, n) => `Atelier ${n};${n} rue Neuve`,
  );
  await open('/console/import', {as: village.operator});
  await chooseFile(page, 'Choose a file', 'ateliers.csv', rows.join('\n'));

  await expect(page.getByRole('alert')).toContainText(
    'which column holds the name',
  );
  await page.getByRole('button', {name: /^A:/}).click();
  await page.getByRole('radio', {name: 'Name', exact: true}).click();
  await page.getByRole('tab', {name: 'Rows'}).click();

  await expect(page.getByRole('alert')).toContainText('untick 1');
  await shot('import-full');
  await expect(
    page.getByRole('button', {name: 'Import 5001 entries'}),
  ).toBeDisabled();
  await page.getByRole('checkbox', {name: /^\W*Atelier 0/}).click();
  await expect(
    page.getByRole('button', {name: 'Import 5000 entries'}),
  ).toBeEnabled();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(300);
});

test.describe('in French', () => {
  test.use({locale: 'fr-FR'});

  test('clubs’ contact details wait for the tick, and importing waits for the network', async ({
    page,
    village,
    open,
    shot,
  }) => {
    await open('/console/import', {as: village.operator});
    await chooseFile(page, 'Choisir un fichier', 'clubs.csv', CLUBS);
    const archers = page.getByRole('checkbox', {name: /Les Archers du Val/});
    await expect(archers).toContainText('Nouvelle association');
    await expect(archers).not.toContainText('impasse des Lilas');

    await page.getByRole('checkbox', {name: /peuvent être publiées/}).click();
    await expect(archers).toContainText('2 impasse des Lilas · 06 39 98 00 21');
    await expect(page.getByText('Chorale La Cantilène')).toBeVisible();
    await shot('import-clubs');

    const apply = page.getByRole('button', {name: 'Importer 2 fiches'});
    await page.context().setOffline(true);
    await expect(apply).toBeDisabled();
    await page.context().setOffline(false);
    await apply.click();
    await expect(
      page.getByText('2 fiches créées').filter({visible: true}),
    ).toBeVisible();
  });
});
