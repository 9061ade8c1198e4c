import {goOffline, openTab, press, shown} from '../support/app';
import {expect, test} from '../support/fixtures';
import {addPoll} from '../support/polls';

test('11. Offline cache', async ({page, api, village, open, shot}) => {
  await api.call('POST /villages/:slug/national-numbers', {
    as: village.operator,
    params: {slug: village.slug},
  });
  const {question} = await addPoll(api, village);
  const saved = page.waitForResponse('**/polls');
  await open('', {as: await api.signUp()});
  await saved;

  await goOffline(page);
  await shown(page, question).click();
  await expect(page.getByRole('button', {name: 'Samedi'})).toBeDisabled();
  await press(page, 'Back');

  await openTab(page, 'More');
  await press(page, 'Important numbers');
  await expect(shown(page, 'Pompiers')).toBeVisible();
  await expect(shown(page, 'Offline – showing saved data')).toBeVisible();
  await shot('offline-numbers');

  await press(page, 'Back');
  await openTab(page, 'Noticeboard');
  await expect(page.getByRole('button', {name: 'New report'})).toBeDisabled();
});
