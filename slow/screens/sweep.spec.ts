import {expect} from '@playwright/test';

import {CASES, type Case} from './cases';
import {axeFaults} from './checks/axe';
import {keyboardFaults} from './checks/keyboard';
import {layoutFaults} from './checks/layout';
import {wordingFaults} from './checks/wording';
import {test} from './fixtures';
import {savePictures} from './pictures';
import type {Reader} from './Reader';
import {registeredPaths} from './source';

const SMALL_PHONE = 320;

/** What shows in place of a screen that is refused, missing or broken. */
const STAND_INS =
  /Accès réservé|Connectez-vous pour continuer|Il a peut-être été retiré|Réessayer/;

const shapeOf = (path: string) =>
  path.replace(/\?.*/, '').replace(/:\w+|\{.*?\}/g, '*');

test('every registered screen and tab has a case', () => {
  const shapes = (paths: string[]) => new Set(paths.map(shapeOf));
  expect(shapes(CASES.map(({link}) => link))).toEqual(
    shapes(registeredPaths()),
  );
});

async function readingFaults(reader: Reader) {
  const top = await reader.top();
  const {locale, fontSize} = reader.eyes;
  return [
    ...(await layoutFaults(top)),
    ...(await wordingFaults(top, locale)),
    ...reader.errors.splice(0).map(String),
  ].map(fault => `${locale}, ${fontSize} px: ${fault}`);
}

async function expectFocusReturned(reader: Reader, {press}: Case) {
  await expect(reader.page.getByRole('dialog')).toBeVisible();
  await reader.page.keyboard.press('Escape');
  await expect(reader.page.getByRole('dialog')).toBeHidden();
  await expect(reader.control(press)).toBeFocused();
}

for (const screen of CASES) {
  const {as = 'guest', link, press} = screen;
  const title = [as, link || 'home', press?.split('|')[1]].join(' ').trim();

  test(title, async ({usual, largeFrench, largeEnglish}) => {
    const faults: string[] = [];

    await usual.open(screen);
    await expect(usual.page.getByRole('main').getByText(STAND_INS)).toHaveCount(
      0,
    );
    faults.push(...(await axeFaults(usual.page)));
    await usual.resize(SMALL_PHONE);
    await usual.settle();
    faults.push(...(await readingFaults(usual)));
    faults.push(...(await keyboardFaults(await usual.top())));
    if (screen.opensSheet) {
      await expectFocusReturned(usual, screen);
    }

    for (const reader of [largeFrench, largeEnglish]) {
      await reader.open(screen);
      faults.push(...(await readingFaults(reader)));
    }
    await savePictures(title, screen, usual, largeFrench);

    expect(faults).toEqual([]);
  });
}
