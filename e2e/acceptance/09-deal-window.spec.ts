import {field, press, shown} from '../support/app';
import {dayIn} from '../support/days';
import {expect, test} from '../support/fixtures';

test('9. Deal window', async ({page, api, village, open, shot}) => {
  const entry = await api.addEntry(village);
  await open(`/managed-deals?entryId=${entry.id}`, {as: village.operator});
  for (const [title, lastDay] of [
    ['Galette à moitié prix', dayIn(-1)],
    ['Un croissant offert', dayIn(0)],
  ]) {
    await press(page, 'Create a deal');
    await field(page, 'Title').fill(title);
    await field(page, 'First day').fill(dayIn(-7));
    await field(page, 'Last day').fill(lastDay);
    await shot('deal-form');
    await press(page, 'Save');
    await expect(page.getByRole('button', {name: title})).toBeVisible();
  }

  await open('/deals');
  await expect(shown(page, 'Un croissant offert')).toBeVisible();
  await expect(shown(page, 'Galette à moitié prix')).toHaveCount(0);
});
