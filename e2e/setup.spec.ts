import {field, openTab, press, shown} from './support/app';
import {expect, test} from './support/fixtures';
import {startServer} from './support/server';

test.use({locale: 'fr-FR'});

test('a secretary sets up the first village from the printed link', async ({
  page,
  browser,
  shot,
}) => {
  const server = await startServer();
  try {
    await page.goto(server.url);
    await expect(shown(page, 'Pas encore de village')).toBeVisible();

    await page.goto(server.setupLink);
    await field(page, 'Nom du village').fill('Saint-Rémy-l’Étang');
    await expect(field(page, 'Identifiant')).toHaveValue('saint-remy-l-etang');
    await field(page, 'Code INSEE').fill('72999');
    await field(page, 'Position').fill('près de l’église');
    await field(page, 'Adresse e-mail').fill('mairie@example.org');
    await field(page, 'Mot de passe').fill('trois petits chats');
    await press(page, 'Créer le village');
    await expect(shown(page, /Indiquez la latitude/)).toBeInViewport();
    await shot('setup');

    await field(page, 'Position').fill('47,7296 ; 0,5728');
    await press(page, 'Créer le village');
    await expect(page).toHaveURL(/\/saint-remy-l-etang\/console$/);
    await expect(shown(page, 'Pour bien démarrer')).toBeVisible();
    await shot('console');
    await press(page, /^Ajouter les numéros d’urgence/);
    await press(page, /numéros .*nationaux/);
    await expect(shown(page, /SAMU/i).first()).toBeVisible();
    await press(page, 'Retour');
    await expect(shown(page, 'Présenter le village')).toBeVisible();
    await expect(shown(page, 'Ajouter les numéros d’urgence')).toBeHidden();
    await press(page, 'Retour');
    await openTab(page, 'Plus');
    await expect(
      page.getByRole('button', {name: 'Espace mairie'}),
    ).toBeVisible();
    await shot('more');

    const resident = await browser.newPage();
    await resident.goto(server.url);
    await expect(resident).toHaveURL(/\/saint-remy-l-etang$/);
    await resident.close();
  } finally {
    await server.stop();
  }
});
