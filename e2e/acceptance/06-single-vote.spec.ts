import {press, shown} from '../support/app';
import {expect, test} from '../support/fixtures';
import {addPoll} from '../support/polls';

test('6. Single vote', async ({page, api, village, open, shot}) => {
  await addPoll(api, village);
  await open('/polls', {as: await api.signUp()});
  await press(page, /Quel jour pour le marché/);
  await expect(shown(page, '%')).toHaveCount(0);
  await shot('poll-open');
  await press(page, 'Samedi');
  await press(page, 'Vote');
  await expect(shown(page, '100%')).toBeVisible();

  await press(page, 'Back');
  await press(page, /Quel jour pour le marché/);
  await expect(
    page.getByRole('button', {name: 'Samedi · 100% · your choice'}),
  ).toBeDisabled();
  await expect(
    page.getByRole('button', {name: 'Mercredi · 0%'}),
  ).toBeDisabled();
  await shot('poll-voted');
});
