import type {Page} from '@playwright/test';
import type {Credentials, Session} from '@village/contract/accounts/user';
import sharp from 'sharp';

// The page's globals, which Node's types lack.
declare const localStorage: object;
declare const navigator: object;
declare function dispatchEvent(event: Event): boolean;

/** Leaves in the browser what signing in would, before the app starts. */
export async function signInDevice(
  page: Page,
  origin: string,
  person: Session,
) {
  const {accessToken, refreshToken, user} = person;
  await page.goto(`${origin}/api/v1/health`);
  await page.evaluate(stored => Object.assign(localStorage, stored) && null, {
    'village.tokens': JSON.stringify({accessToken, refreshToken}),
    'v1/preference/account': JSON.stringify({user, ownerId: user.id}),
  });
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', {name, exact: true}).click();
}

export function press(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', {name, exact: true}).click();
}

/** A text field of the screen on top, by the start of its label. */
export function field(page: Page, label: string) {
  return page
    .getByLabel(new RegExp(`^${label}`))
    .and(page.locator('input:visible, textarea:visible'));
}

/** A text of the screen on top: those beneath it stay in the page, hidden. */
export function shown(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({visible: true});
}

/** Fills in and sends the sign-in screen, in English. */
export async function signIn(page: Page, {email, password}: Credentials) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await press(page, 'Sign in');
}

/** Adds plain pictures to the screen's photo field, from the gallery. */
export async function choosePhotos(page: Page, colours = ['orange']) {
  const files = colours.map(async background => ({
    name: `${background}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await sharp({
      create: {width: 800, height: 600, channels: 3, background},
    })
      .jpeg()
      .toBuffer(),
  }));
  const chooser = page.waitForEvent('filechooser');
  await press(page, /^(Gallery|Galerie)$/);
  await (await chooser).setFiles(await Promise.all(files));
}

/**
 * Airplane mode as a phone lives it: the API is out of reach, while the app's
 * own code stays at hand. Returns the function that ends it.
 */
export async function goOffline(page: Page) {
  const announce = (online: boolean) =>
    page.evaluate(onLine => {
      Object.defineProperty(navigator, 'onLine', {
        value: onLine,
        configurable: true,
      });
      dispatchEvent(new Event(onLine ? 'online' : 'offline'));
    }, online);
  await page.route('**/api/**', route => route.abort('internetdisconnected'));
  await announce(false);
  return async () => {
    await page.unroute('**/api/**');
    await announce(true);
  };
}
