import {expect, test} from '@playwright/test';

import {axeFaults} from './axe';
import {keyboardFaults} from './keyboard';
import {layoutFaults} from './layout';
import {wordingFaults} from './wording';

test('the checks find the faults planted in a page', async ({page}) => {
  await page.setContent(`<div id="root" style="font: 16px/20px monospace">
    <p style="width: 60px; overflow: hidden; white-space: nowrap">trop large ici</p>
    <p style="width: 60px; height: 20px; overflow: hidden">trop haute ici</p>
    <p style="width: 40px; overflow-wrap: anywhere">Mercredi</p>
    <p style="color: #ddd">Bonjour {{name}}</p>
    <button style="outline: none">retry</button>
    <div style="cursor: pointer">Souris</div>
  </div>`);
  const root = page.locator('#root');

  expect((await axeFaults(page)).join()).toContain('color-contrast');
  expect(await layoutFaults(root)).toEqual([
    '“trop large ici” overflows sideways',
    '“trop haute ici” is cut off',
    '“Mercredi” is split across lines',
  ]);
  expect(await wordingFaults(root, 'fr-FR')).toEqual([
    'raw text: Bonjour {{name}}',
    'raw text: retry',
  ]);
  expect(await keyboardFaults(root)).toEqual([
    '“retry” shows no focus',
    '“Souris” is out of Tab’s reach',
  ]);
});
