import {press, shown, signIn} from './support/app';
import {dayIn} from './support/days';
import {expect, test} from './support/fixtures';

test('a guest finds a deal on the shop’s page, and signs in to see its code', async ({
  page,
  api,
  village,
  open,
  shot,
}) => {
  const entry = await api.addEntry(village);
  await api.call('POST /villages/:slug/deals', {
    as: village.operator,
    params: {slug: village.slug},
    body: {
      entryId: entry.id,
      title: 'Un croissant offert',
      conditions: 'Pour deux baguettes achetées.',
      code: 'MATIN27',
      validFrom: dayIn(-1),
      validTo: dayIn(5),
    },
  });

  await open(`/directory/${entry.id}`);
  await page.getByRole('tab', {name: 'Deals'}).click();
  await press(page, /Un croissant offert/);
  await press(page, 'Reveal the code');
  await expect(shown(page, 'MATIN27')).toHaveCount(0);
  await press(page, 'Sign in');
  await signIn(page, await api.signUp());
  await expect(shown(page, 'MATIN27')).toBeVisible();
  await shot('deal');
});
