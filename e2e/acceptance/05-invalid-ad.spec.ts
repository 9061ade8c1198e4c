import {anAd} from '../../server/test/posts';
import {field, openTab, press, shown} from '../support/app';
import {expect, test} from '../support/fixtures';
import {choose, describePost} from '../support/posts';

test('5. Invalid ad', async ({page, api, open}) => {
  const seller = await api.signUp();
  await open('/noticeboard', {as: seller});
  await openTab(page, 'Classifieds');
  await expect(shown(page, 'No ads yet – post the first')).toBeVisible();
  await press(page, 'New ad');
  await describePost(page, anAd({title: 'Ok'}));
  await press(page, /^Category/);
  await choose(page, 'Home');
  await press(page, 'Publish');

  await expect(field(page, 'Title')).toHaveAccessibleDescription(
    /at least 3 characters/,
  );
  expect((await api.call('GET /me/posts', {as: seller})).items).toEqual([]);
});
