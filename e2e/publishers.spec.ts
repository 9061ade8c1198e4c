import {field, press, shown} from './support/app';
import {expect, test} from './support/fixtures';

const judo = {kind: 'association', name: 'Judo club', category: 'Sport'};

async function clubWithPresident(api, village) {
  const [entry, president] = [
    await api.addEntry(village, judo),
    await api.signUp('Maxime'),
  ];
  await api.addPublisher(village, entry, president);
  return {entry, president};
}

test('a president hands the club over to the next', async ({
  page,
  api,
  village,
  open,
  openAs,
  shot,
}) => {
  const {president} = await clubWithPresident(api, village);
  await open('/more', {as: president});
  await press(page, 'Publisher space');
  await expect(shown(page, 'No followers yet')).toBeVisible();
  await shot('publisher-space');
  await press(page, /^Publishers/);
  await press(page, 'Invite someone');
  const link = await shown(page, /invitation\?token=/).textContent();
  await shot('team');
  await press(page, 'Step down, Maxime');
  await press(page, 'Step down');
  await expect(page.getByRole('heading', {name: 'More'})).toBeVisible();
  await expect(page.getByRole('button', {name: 'Publisher space'})).toHaveCount(
    0,
  );

  const successor = await openAs(
    await api.signUp('Dominique'),
    link.split(village.slug)[1],
  );
  await shot('invitation', successor);
  await press(successor, 'Accept the invitation');
  await expect(
    successor.getByRole('button', {name: 'Publishers 1'}),
  ).toBeVisible();

  await page.goto(link);
  await expect(
    shown(page, 'This invitation has expired or has already been used'),
  ).toBeVisible();
});

test('a publisher fills the club’s page, and a guest reads it', async ({
  page,
  api,
  village,
  open,
  openAs,
  shot,
}) => {
  const {entry, president} = await clubWithPresident(api, village);
  await open('/publisher', {as: president});
  await press(page, 'Activities and membership');

  await press(page, 'Add an activity');
  await field(page, 'Activity').fill('Judo enfants');
  await press(page, /^Weekday/);
  await page.getByRole('radio', {name: 'Wednesday'}).click();
  await field(page, 'Starts').fill('14:00');
  await field(page, 'Youngest age').fill('6');
  await page.getByRole('switch', {name: 'Free trial session'}).click();
  await press(page, 'Save');
  await press(page, /^Judo enfants/);
  await field(page, 'Oldest age').fill('10');
  await shot('activity-form');
  await press(page, 'Save');

  await press(page, 'Call for volunteers');
  await field(page, 'What help').fill('Deux personnes pour le tournoi');
  await press(page, 'Save');
  await press(page, 'Edit the membership details');
  await field(page, 'Yearly fee').fill('15 €');
  await press(page, 'Save');
  await expect(shown(page, '15 €')).toBeVisible();
  await shot('club-editor');

  const guest = await openAs(null, `/directory/${entry.id}`);
  for (const text of [
    /^Wednesday 14:00.*6 to 10/,
    'Free trial session',
    'Deux personnes pour le tournoi',
    '15 €',
  ]) {
    await expect(shown(guest, text)).toHaveCount(1);
  }
  await shot('club', guest);
});
