import {DAY_MS} from '@village/contract/time/days';

import {anAd} from '../server/test/posts';
import {field, goOffline, press, shown} from './support/app';
import {expect, test} from './support/fixtures';
import {addAd, card, choose, describePost} from './support/posts';

test('an ad is posted with a French price, edited and deleted', async ({
  page,
  api,
  open,
}) => {
  await open('/noticeboard?section=classifieds', {as: await api.signUp()});
  await press(page, 'New ad');
  await describePost(page, anAd());
  await press(page, /^Category/);
  await choose(page, 'Home');
  await field(page, 'Price').fill('1 200 €');
  await press(page, 'Publish');
  await expect(shown(page, '€1,200')).toBeVisible();

  await press(page, 'More actions');
  await shown(page, 'Edit').click();
  await field(page, 'Price').fill('12,50');
  await press(page, 'Save');
  await expect(shown(page, '€12.50')).toBeVisible();

  await press(page, 'More actions');
  await shown(page, 'Delete').click();
  await expect(shown(page, 'Delete this post?')).toBeVisible();
  await press(page, 'Delete');
  await expect(shown(page, 'No ads yet – post the first')).toBeVisible();
});

test('saved ads are searched, filtered and read offline, until they expire', async ({
  page,
  village,
  api,
  open,
}) => {
  const table = await addAd(api, village, village.operator, anAd());
  const car = await addAd(
    api,
    village,
    village.operator,
    anAd({title: 'Clio', category: 'vehicles'}),
  );
  await page.clock.install();
  await open('/noticeboard?section=classifieds');
  await expect(card(page, car.title)).toBeVisible();
  await goOffline(page);
  await expect(page.getByRole('button', {name: 'New ad'})).toBeDisabled();

  await field(page, 'Search').fill('chene');
  await expect(card(page, car.title)).toHaveCount(0);
  await card(page, table.title).click();
  await expect(shown(page, table.description)).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Vehicles');
  await expect(shown(page, 'No results')).toBeVisible();
  await press(page, 'Clear search');
  await expect(card(page, car.title)).toBeVisible();

  await page.clock.setSystemTime(Date.now() + 31 * DAY_MS);
  await page.clock.fastForward('01:00');
  await expect(shown(page, 'No ads yet – post the first')).toBeVisible();
});
