import {aLostCat} from '../../server/test/posts';
import {press, shown} from '../support/app';
import {expect, test} from '../support/fixtures';
import {addReport, card} from '../support/posts';

test('4. Resolving a report', async ({page, village, api, open}) => {
  const owner = await api.signUp();
  const {title} = await addReport(api, village, owner, aLostCat());
  await open('/noticeboard', {as: owner});
  await card(page, title).click();
  await press(page, 'Mark as resolved');
  await expect(shown(page, /^Resolved$/)).toBeVisible();

  await press(page, 'Back');
  await expect(shown(page, 'No reports yet')).toBeVisible();
  await shown(page, 'My posts').click();
  await expect(card(page, title)).toContainText('Resolved');
});
