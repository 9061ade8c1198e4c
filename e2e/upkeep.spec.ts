import {today} from '@village/contract/time/clock';
import {DAY_MS, shiftDay} from '@village/contract/time/days';

import {field, press, shown} from './support/app';
import {expect, test} from './support/fixtures';

test('away until a day, which ends by itself', async ({
  page,
  village,
  api,
  open,
  openAs,
  shot,
}) => {
  const entry = await api.addEntry(village, {hours: '24/7'});
  const {clock} = await api.call('GET /villages/:slug', {
    params: {slug: village.slug},
  });
  await open(`/directory/${entry.id}`, {as: village.operator});
  await press(page, 'Away until…');
  await field(page, 'Last day closed').fill(shiftDay(today(clock), 3));
  await shot('away-sheet');
  await press(page, 'Save');
  await expect(shown(page, /^Away until \d/)).toBeVisible();
  await shot('away');

  const guest = await openAs(null, `/directory/${entry.id}`);
  await expect(shown(guest, /^Away until \d/)).toBeVisible();
  await guest.clock.setFixedTime(Date.now() + 5 * DAY_MS);
  await guest.reload();
  await expect(shown(guest, /^Open 24 hours/)).toBeVisible();

  await press(page, /^Open again/);
  await press(page, 'Closed today');
  await expect(shown(page, /^Closed for the day/)).toBeVisible();
  await press(page, 'The hours are still right');
  await expect(shown(page, 'Hours confirmed. Thank you!')).toBeVisible();
});

test.describe('in French', () => {
  test.use({locale: 'fr-FR'});

  test('a resident corrects hours in the grid, and the town hall accepts', async ({
    page,
    village,
    api,
    open,
    openAs,
    shot,
  }) => {
    const {id} = await api.addEntry(village, {
      hours: 'Tu-Sa 07:00-13:00,15:30-19:00; Su[1] 08:00-12:00',
    });
    await open(`/directory/${id}`, {as: await api.signUp('Marie')});
    await expect(shown(page, /^Horaires confirmés le/)).toBeVisible();
    await shot('entry');
    await press(page, 'Signaler une erreur');
    await field(page, 'Téléphone').fill('02 61 91 00 02');
    await press(page, /^Samedi/);
    await field(page, 'Fermeture, plage 1').fill('16:00');
    await press(page, 'Valider');
    await expect(shown(page, 'Deux plages se chevauchent.')).toBeVisible();
    await field(page, 'Fermeture, plage 1').fill('13:00');
    await field(page, 'Fermeture, plage 2').fill('01:00');
    await page.getByRole('checkbox', {name: 'Vendredi'}).click();
    await shot('day-sheet');
    await press(page, 'Valider');
    await press(page, /^Jours fériés/);
    await page.getByRole('dialog').getByText('Fermé', {exact: true}).click();
    await shot('grid');
    await press(page, /^Ajouter une période/);
    await shot('season-sheet');
    await press(page, 'Valider');
    await press(page, 'Envoyer la correction');
    await expect(shown(page, /^Merci/)).toBeVisible();

    const townHall = await openAs(village.operator, '/console');
    await press(townHall, /^Corrections proposées\s*1$/);
    await expect(
      townHall.getByRole('group', {name: 'Horaires, Proposé'}),
    ).toContainText('1er dimanche du mois');
    await shot('correction', townHall);
    await press(townHall, 'Accepter');
    await expect(shown(townHall, 'Aucune correction en attente')).toBeVisible();
    const saved = await api.call('GET /villages/:slug/entries/:id', {
      params: {slug: village.slug, id},
    });
    expect(saved.phone).toBe('0261910002');
    expect(saved.hours).toMatch(
      /^Tu-Th 07:00-13:00,15:30-19:00; Fr-Sa 07:00-13:00,15:30-01:00; Jul-Aug .*; Su\[1\] 08:00-12:00; PH off$/,
    );

    await townHall.goBack();
    await press(townHall, 'Fiches à vérifier');
    await expect(shown(townHall, /^Sans adresse$/)).toBeVisible();
    await shot('review', townHall);
  });
});
