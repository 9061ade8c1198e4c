import type {Page} from '@playwright/test';

import {newEmail} from './api';
import {field, press} from './app';

/** Answers the guest prompt by creating an account. */
export async function signUpWhenAsked(page: Page, name: string) {
  await press(page, 'Create an account');
  await field(page, 'Your name').fill(name);
  await field(page, 'E-mail').fill(newEmail());
  await field(page, 'Password').fill('long enough');
  await press(page, 'Create my account');
}
