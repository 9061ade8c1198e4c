import type {Page} from '@playwright/test';

import type {Person, TestApi, TestVillage} from './api';
import {field} from './app';

export function addReport(
  api: TestApi,
  {slug}: TestVillage,
  as: Person,
  body: object,
) {
  return api.call('POST /villages/:slug/lostfound', {as, params: {slug}, body});
}

export function addAd(
  api: TestApi,
  {slug}: TestVillage,
  as: Person,
  body: object,
) {
  return api.call('POST /villages/:slug/classifieds', {
    as,
    params: {slug},
    body,
  });
}

export async function describePost(
  page: Page,
  {title, description}: Record<'title' | 'description', string>,
) {
  await field(page, 'Title').fill(title);
  await field(page, 'Description').fill(description);
}

export function choose(page: Page, name: string | RegExp) {
  return page.getByRole('radio', {name}).click();
}

/** A post's card in a list. */
export function card(page: Page, title: string) {
  return page.getByRole('button', {name: title});
}
