import {join} from 'node:path';

import {test as base, expect, type Page} from '@playwright/test';

import {TestApi, type Person, type TestVillage} from './api';
import {signInDevice} from './app';
import {startServer, type Server} from './server';

interface Visit {
  as?: Person | null;
  village?: TestVillage;
}

interface Fixtures {
  api: TestApi;
  /** A new village, with its operator. */
  village: TestVillage;
  /** Opens a path under the village in `page`; '' is Home. */
  open(path?: string, visit?: Visit): Promise<void>;
  /** The same in another browser, as someone else or as a guest. */
  openAs(person: Person | null, path?: string, visit?: Visit): Promise<Page>;
  /** Saves a picture into SHOTS_DIR, when that is set. */
  shot(name: string, page?: Page): Promise<void>;
  pageErrors: Error[];
}

async function visit(
  page: Page,
  server: Server,
  path: string,
  {as, village}: Visit,
) {
  if (as) {
    await signInDevice(page, server.url, as);
  }
  await page.goto(`${server.url}/${village?.slug}${path}`);
}

export const test = base.extend<Fixtures, {server: Server}>({
  server: [
    async ({}, use) => {
      const server = await startServer();
      await use(server);
      await server.stop();
    },
    {scope: 'worker'},
  ],

  baseURL: ({server}, use) => use(server.url),

  api: ({server}, use) => use(new TestApi(server)),

  village: async ({api}, use) => use(await api.addVillage()),

  pageErrors: [
    async ({context}, use) => {
      const errors: Error[] = [];
      context.on('weberror', fault => errors.push(fault.error()));
      await use(errors);
      expect(errors).toEqual([]);
    },
    {auto: true},
  ],

  open: ({page, server, village}, use) =>
    use((path = '', options) =>
      visit(page, server, path, {village, ...options}),
    ),

  openAs: async ({browser, server, village, pageErrors}, use) => {
    const pages: Page[] = [];
    await use(async (as, path = '', options) => {
      const page = await browser.newPage();
      pages.push(page);
      page.on('pageerror', error => pageErrors.push(error));
      await visit(page, server, path, {village, as, ...options});
      return page;
    });
    await Promise.all(pages.map(page => page.context().close()));
  },

  shot: ({page}, use) =>
    use(async (name, target = page) => {
      const folder = process.env.SHOTS_DIR;
      if (folder) {
        await target.waitForTimeout(400);
        await target.screenshot({path: join(folder, `${name}.png`)});
      }
    }),
});

export {expect};
