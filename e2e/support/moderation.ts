import type {Page} from '@playwright/test';

import {field, press} from './app';

export async function pickFromMenu(page: Page, item: string) {
  await press(page, 'More actions');
  await press(page, item);
}

export async function say(page: Page, text: string) {
  await field(page, 'Your message').fill(text);
  await press(page, 'Send');
}
