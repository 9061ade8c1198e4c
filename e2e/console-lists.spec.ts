import {field, press, shown} from './support/app';
import {dayIn} from './support/days';
import {expect, test} from './support/fixtures';

test('the operator fills the important numbers and orders them', async ({
  page,
  village,
  open,
  shot,
}) => {
  await open('/numbers', {as: village.operator});
  await expect(shown(page, 'No numbers yet')).toBeVisible();
  await page.getByRole('button', {name: 'Edit the list'}).last().click();
  await press(page, 'Add the national emergency numbers');
  await press(page, 'Move Pompiers up');
  await expect(
    page.getByRole('button', {name: /^(SAMU|Pompiers|Police)/}),
  ).toHaveText([/SAMU/, /Pompiers/, /Police/]);

  await press(page, 'Add a number');
  await field(page, 'Name').fill('Pharmacie du Pont');
  await field(page, 'Phone').fill('02.61.91.00.07');
  await field(page, 'On duty until.*day').fill(dayIn(-1));
  await field(page, 'On duty until.*time').fill('19:00');
  await shot('number-form');
  await press(page, 'Save');
  await expect(
    page.getByRole('button', {name: /^Pharmacie du Pont/}),
  ).toContainText('Check dates');

  await open('/numbers');
  await expect(shown(page, '3237 · paid call')).toBeVisible();
  await expect(shown(page, '114 · by text message')).toBeVisible();
  await shot('numbers');
});

test('the operator creates a poll, then deletes it', async ({
  page,
  village,
  open,
  shot,
}) => {
  await open('/polls', {as: village.operator});
  await press(page, 'Create a poll');
  await field(page, 'Question').fill('Un nom pour l’école ?');
  await press(page, 'Add an option');
  for (const [index, label] of [
    'Les Saules',
    'Le Moulin',
    'Le Moulin',
  ].entries()) {
    await field(page, `Option ${index + 1}`).fill(label);
  }
  await press(page, 'Save');
  await expect(shown(page, 'This option is already offered.')).toBeVisible();
  await shot('poll-form');
  await press(page, 'Remove option 3');
  await press(page, 'Save');

  await press(page, /Un nom pour l’école.*Open until/);
  await press(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', {name: 'Delete'}).click();
  await expect(shown(page, 'No polls yet')).toBeVisible();
});
