import {join} from 'node:path';

import {field, press, shown} from '../../e2e/support/app';
import {DUBIOUS_AD} from '../data/classifieds';
import {HOME} from '../data/villages';
import type {Scene} from './Camera';

const asOperator =
  (scene: Scene): Scene =>
  async camera => {
    await camera.signIn(HOME);
    // Opening Home makes it this phone's village, where a deeper link is a visit.
    await camera.open('');
    await shown(camera.page, 'Dernières nouvelles').waitFor();
    await scene(camera);
  };

/** The pictures of docs/guide-mairie.md, by file name. */
export const GUIDE_SCENES: Record<string, Scene> = {
  'espace-mairie': asOperator(async camera => {
    await camera.takeAt('/more', 'Espace mairie');
    await camera.takeAt('/console', 'Signalements');
    await camera.takeAt('/console/village', 'Mot de bienvenue');
  }),

  import: asOperator(async camera => {
    const {page} = camera;
    await camera.takeAt('/console/import', 'Choisir un fichier');
    const chooser = page.waitForEvent('filechooser');
    await press(page, 'Choisir un fichier');
    await (await chooser).setFiles(join(__dirname, 'commerces.csv'));
    await camera.take('Cordonnerie Morin');
    await page.getByRole('tab', {name: 'Colonnes'}).click();
    await camera.take('Enseigne');
  }),

  horaires: asOperator(async camera => {
    const {page, demo} = camera;
    const id = demo.stage.idOf('Boucherie Lemoine');
    await camera.takeAt(`/directory/${id}`, 'Tenir la fiche à jour');
    await press(page, 'Modifier la fiche');
    await page
      .getByRole('button', {name: /^Jeudi/})
      .evaluate(row => row.scrollIntoView({block: 'center'}));
    await camera.take('Touchez un jour');
    await press(page, /^Mardi/);
    await camera.take('Mêmes horaires le');
  }),

  demandes: asOperator(async camera => {
    await camera.takeAt('/console/publisher-requests', 'Chloé Marchand');
    await camera.takeAt('/console/corrections', 'Déchèterie');
    await camera.takeAt('/console/entries-to-check', 'Toitures Chesneau');
  }),

  publier: asOperator(async camera => {
    const {page} = camera;
    await camera.open('/announcement-form');
    await field(page, 'Titre').fill('Coupure d’eau jeudi matin');
    await field(page, 'Texte').fill(
      'L’eau sera coupée de 8 h à 12 h dans la Grande Rue, pour des travaux.',
    );
    await page.getByRole('switch').click();
    await camera.take('Au nom de');
    await camera.takeAt('/console/number', 'Début de la garde');
    await camera.takeAt('/console/poll', 'Ajouter une réponse');
  }),

  signalements: asOperator(async camera => {
    await camera.takeAt('/console/reports', DUBIOUS_AD);
    await press(camera.page, /^Masquer/);
    await camera.take('Son auteur sera prévenu');
  }),

  voisins: asOperator(async camera => {
    await camera.takeAt('/console/neighbours', 'Vous invite');
    await camera.takeAt('/network', 'Les Trois-Puits');
  }),
};
