import {anAd} from '../server/test/posts';
import {field, openTab, press, shown} from './support/app';
import {expect, test} from './support/fixtures';
import {pickFromMenu} from './support/moderation';
import {addAd, choose} from './support/posts';

test('the operator hides an ad from its page and restores it from the console', async ({
  page,
  village,
  api,
  open,
  openAs,
}) => {
  const owner = await api.signUp();
  const {id, title} = await addAd(api, village, owner, anAd());
  await open(`/classifieds/${id}`, {as: village.operator});
  await pickFromMenu(page, 'Hide');
  await choose(page, 'Spam or off topic');
  await press(page, 'Hide');
  await expect(shown(page, /^Hidden: Spam or off topic$/)).toBeVisible();
  await expect(
    shown(await openAs(owner, '/notifications'), /Reason: Spam or off topic/),
  ).toBeVisible();

  await open('/console/reports');
  await openTab(page, 'Hidden');
  await expect(shown(page, title)).toBeVisible();
  await press(page, 'Restore');
  await expect(shown(page, 'Nothing is hidden')).toBeVisible();
});

test('the operator rewrites the terms, then resets them', async ({
  page,
  village,
  open,
  openAs,
}) => {
  const guest = await openAs(null, '/more');
  await press(guest, 'Terms of use');
  await expect(
    guest.getByRole('heading', {name: 'What you post'}),
  ).toBeVisible();

  await open('/console/legal', {as: village.operator});
  await press(page, 'Terms of use');
  await field(page, 'French text').fill('# Règles\nSoyez courtois.');
  await field(page, 'English text').fill('');
  await press(page, 'Save');
  await expect(shown(page, 'The page is saved.')).toBeVisible();
  await guest.reload();
  await expect(guest.getByRole('heading', {name: 'Règles'})).toBeVisible();

  await press(page, 'Terms of use');
  await press(page, 'Back to the default text');
  await press(page, 'Erase');
  await expect(page).toHaveURL(/console\/legal$/);
  await guest.reload();
  await expect(
    guest.getByRole('heading', {name: 'What you post'}),
  ).toBeVisible();
});
