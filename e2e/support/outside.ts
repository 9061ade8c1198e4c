import type {Page} from '@playwright/test';

/**
 * Catches the links that the app hands to the dialer, the map app or a new tab,
 * so that none is followed. Call it before opening the app.
 */
export async function catchLinks(page: Page): Promise<string[]> {
  const links: string[] = [];
  await page.exposeFunction('open', (url: string) => links.push(url));
  return links;
}
