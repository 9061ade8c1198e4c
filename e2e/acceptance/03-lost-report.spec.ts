import {aFoundCat, aLostCat} from '../../server/test/posts';
import {choosePhotos, press, shown} from '../support/app';
import {expect, test} from '../support/fixtures';
import {addReport, card, describePost} from '../support/posts';

test('3. Lost report', async ({page, village, api, open}) => {
  const older = aFoundCat({
    title: 'Lapin nain',
    description: 'Tout blanc, très sage.',
  });
  await addReport(api, village, village.operator, older);
  const cat = aLostCat();
  await open('/noticeboard', {as: await api.signUp()});
  await press(page, 'New report');
  await describePost(page, cat);
  await choosePhotos(page, ['orange', 'grey']);
  await press(page, 'Publish');
  await expect(page.getByRole('heading', {name: cat.title})).toBeVisible();

  await press(page, 'Back');
  const cards = page.getByRole('button', {name: /(Lost|Found) on/});
  await expect(cards).toContainText([cat.title, older.title]);
  await cards.first().click();
  for (const name of ['Photo 1 of 2', 'Photo 2 of 2']) {
    const photo = page.getByRole('img', {name});
    await photo.scrollIntoViewIfNeeded();
    await expect(photo).toHaveJSProperty('naturalWidth', 800);
  }

  await press(page, 'Back');
  await shown(page, 'My posts').click();
  await expect(card(page, cat.title)).toContainText('Online until');
});
