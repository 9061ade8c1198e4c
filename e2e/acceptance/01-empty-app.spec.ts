import {openTab, shown} from '../support/app';
import {expect, test} from '../support/fixtures';

test('1. Empty app', async ({page, open, shot}) => {
  const failures: string[] = [];
  page.on('response', response => {
    if (response.status() >= 400) {
      failures.push(`${response.status()} ${response.url()}`);
    }
  });
  await open();

  for (const tab of ['Home', 'Agenda', 'Noticeboard', 'Directory']) {
    await openTab(page, tab);
    await expect(shown(page, /^(No|Nothing) .*yet/).first()).toBeVisible();
    await shot(`empty-${tab}`);
  }
  await openTab(page, 'More');
  await expect(shown(page, 'Sign in or create an account')).toBeVisible();
  expect(failures).toEqual([]);
});
