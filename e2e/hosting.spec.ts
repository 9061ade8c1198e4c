import {shown} from './support/app';
import {expect, test} from './support/fixtures';

test('the console warns of missing mail, and of backups only when they are late', async ({
  page,
  village,
  open,
  shot,
}) => {
  await open('/console', {as: village.operator});
  await expect(shown(page, 'E-mail is not set up')).toBeVisible();
  await expect(shown(page, 'Backup overdue')).toBeHidden();

  // The served site's clock cannot be moved two days on.
  await page.route('**/hosting', route =>
    route.fulfill({
      json: {lastBackupAt: null, isBackupStale: true, sendsMail: false},
    }),
  );
  await page.reload();
  await expect(shown(page, 'Backup overdue')).toBeVisible();
  await shot('hosting-warnings');
});
