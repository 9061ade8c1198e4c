import {anAd} from '../../server/test/posts';
import {press, shown} from '../support/app';
import {expect, test} from '../support/fixtures';
import {pickFromMenu} from '../support/moderation';
import {addAd, card, choose} from '../support/posts';

test('10. Report hiding', async ({page, village, api, open, openAs}) => {
  const {id, title} = await addAd(api, village, await api.signUp(), anAd());
  await open('/noticeboard?section=classifieds');
  await expect(card(page, title)).toBeVisible();

  for (const name of ['Anne', 'Paul', 'Zoé']) {
    const reporter = await openAs(await api.signUp(name), `/classifieds/${id}`);
    await pickFromMenu(reporter, 'Report content');
    await choose(reporter, 'Scam or request for money');
    await press(reporter, 'Send the report');
    await expect(shown(reporter, /town hall has been told/)).toBeVisible();
  }
  await page.reload();
  await expect(shown(page, /No ads yet/)).toBeVisible();

  const operator = await openAs(village.operator, '/console');
  await press(operator, /^Reports.*1/);
  await expect(shown(operator, title)).toBeVisible();
  await expect(shown(operator, 'Scam or request for money (3)')).toBeVisible();
});
