import {expect, test} from './support/fixtures';

test.describe('with its service worker', () => {
  test.use({serviceWorkers: 'allow'});

  test('the app starts offline, on a screen never opened before', async ({
    page,
    open,
    village,
  }) => {
    await open();
    await page.waitForFunction(() => navigator.serviceWorker.controller);

    await page.context().setOffline(true);
    await open('/more');

    await expect(page.getByRole('heading', {name: 'More'})).toBeVisible();
    await expect(page.getByText('Offline – showing saved data')).toBeVisible();
    await expect(page.locator('link[rel=manifest]')).toHaveAttribute(
      'href',
      `/${village.slug}/manifest.webmanifest`,
    );
    const saved = await page.evaluate(async () => {
      const [name] = await caches.keys();
      return (await (await caches.open(name)).keys()).map(({url}) => url);
    });
    expect(saved.length).toBeGreaterThan(0);
    expect(saved.filter(url => url.includes('/api/'))).toEqual([]);
  });
});
