import {goOffline, openTab, press, shown} from '../support/app';
import {expect, test} from '../support/fixtures';

test('11. Offline cache', async ({page, api, village, open, shot}) => {
  await api.call('POST /villages/:slug/national-numbers', {
    as: village.operator,
    params: {slug: village.slug},
  });
  const saved = page.waitForResponse('**/lostfound');
  await open('', {as: await api.signUp()});
  await saved;

  await goOffline(page);
  await openTab(page, 'More');
  await press(page, 'Important numbers');
  await expect(shown(page, 'Pompiers')).toBeVisible();
  await expect(shown(page, 'Offline – showing saved data')).toBeVisible();
  await shot('offline-numbers');

  await press(page, 'Back');
  await openTab(page, 'Noticeboard');
  const postButtons = page.getByRole('button', {name: /^(Report|Post)/});
  await expect(postButtons.first()).toBeVisible();
  await expect(
    postButtons.and(page.getByRole('button', {disabled: false})),
  ).toHaveCount(0);
});
