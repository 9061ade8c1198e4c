import {newEmail} from './support/api';
import {field, openTab, press, shown, signIn} from './support/app';
import {expect, test} from './support/fixtures';

test('a resident signs up, out and in, then deletes the account', async ({
  page,
  open,
  shot,
}) => {
  const email = newEmail();
  await open('/more');
  await press(page, /^Account/);
  await shot('account-guest');
  await press(page, 'Create an account');
  await field(page, 'Your name').fill('Marie');
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill('short');
  await press(page, 'Create my account');
  await expect(shown(page, 'Enter at least 8 characters.')).toBeVisible();
  await shot('sign-up');
  await field(page, 'Password').fill('long enough');
  await press(page, 'Create my account');
  await expect(shown(page, email)).toBeVisible();
  await expect(page).toHaveURL(/\/account$/);
  await shot('account');

  await page.reload();
  await press(page, 'Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();
  await press(page, 'Sign in');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    email,
  );
  await signIn(page, {email, password: 'not the one'});
  await expect(shown(page, 'Wrong e-mail address or password.')).toBeVisible();
  await shot('sign-in');
  await signIn(page, {email, password: 'long enough'});

  await press(page, 'Delete my account');
  await field(page, 'Password').fill('long enough');
  await shot('delete-account');
  await press(page, 'Delete for good');
  await expect(shown(page, 'Your account has been deleted.')).toBeVisible();
  await openTab(page, 'More');
  await expect(shown(page, 'Sign in or create an account')).toBeVisible();
});

test('an expired session leads to sign-in, then back to the form as it was', async ({
  page,
  api,
  village,
  open,
  shot,
}) => {
  const {operator} = village;
  await open('/console/village', {as: operator});
  await field(page, 'Words of welcome').fill('Bienvenue à tous !');

  const newPassword = 'changed elsewhere';
  await api.call('PUT /me/password', {
    as: operator,
    body: {password: operator.password, newPassword},
  });
  await press(page, 'Save');
  await expect(shown(page, /Your session has ended/)).toBeVisible();
  await shot('expired');
  await signIn(page, {email: operator.email, password: newPassword});

  await expect(field(page, 'Words of welcome')).toHaveValue(
    'Bienvenue à tous !',
  );
  await press(page, 'Save');
  await expect(shown(page, 'The page is up to date.')).toBeVisible();
});

test('a forgotten password is reset by the host’s link, then changed', async ({
  page,
  api,
  open,
  shot,
}) => {
  const marie = await api.signUp('Marie');
  await open();
  await openTab(page, 'More');
  await press(page, /^Account/);
  await press(page, 'Sign in');
  await press(page, 'Forgotten your password?');
  await field(page, 'E-mail').fill(marie.email);
  await press(page, 'Get a link');
  await expect(shown(page, 'Ask the town hall')).toBeVisible();
  await shot('forgotten');

  const {pathname, search} = new URL(await api.cli('reset-link', marie.email));
  await page.goto(pathname + search);
  await field(page, 'New password').fill('from the link');
  await press(page, 'Save');
  await openTab(page, 'More');
  await press(page, /^Account.*Marie/);
  await press(page, 'Change password');
  await field(page, 'Current password').fill('from the link');
  await field(page, 'New password').fill('chosen at last');
  await press(page, 'Save');
  await press(page, 'Change name');
  await field(page, 'Your name').fill('Marie-Claire');
  await press(page, 'Save');

  await expect(shown(page, 'Marie-Claire')).toBeVisible();
  const body = {email: marie.email, password: 'chosen at last'};
  const {user} = await api.call('POST /auth/sign-in', {body});
  expect(user.displayName).toBe('Marie-Claire');
});
