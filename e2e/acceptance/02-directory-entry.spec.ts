import {field, openTab, press, shown} from '../support/app';
import {expect, test} from '../support/fixtures';
import {catchLinks} from '../support/outside';

test('2. Directory entry', async ({page, village, open, openAs}) => {
  const operator = await openAs(village.operator, '/console');
  await press(operator, 'Directory entries');
  await press(operator, 'Add an entry');
  await field(operator, 'Name').fill('Boulangerie du Moulin');
  await press(operator, /^Category/);
  await operator.getByRole('radio', {name: 'Bakery'}).click();
  await field(operator, 'Phone').fill('02 61 91 00 01');
  await press(operator, 'Save');
  await expect(shown(operator, 'Entry saved')).toBeVisible();

  const links = await catchLinks(page);
  await open();
  await openTab(page, 'Directory');
  await openTab(page, 'Merchants');
  await expect(shown(page, 'Boulangerie du Moulin')).toBeVisible();
  await press(page, 'Call Boulangerie du Moulin');
  await expect.poll(() => links).toEqual(['tel:0261910001']);
});
