import {join} from 'node:path';

import {chromium} from '@playwright/test';

import ensureChromium, {machineChromium} from '../../e2e/support/chromium';
import {startDemo, type Demo} from '../startDemo';
import {Camera} from './Camera';
import {GUIDE_SCENES} from './guide';
import {screens} from './readme';
import {saveStrip} from './strip';

const FOLDER = join(__dirname, '../../docs/images');

async function retake(demo: Demo): Promise<void> {
  const browser = await chromium.launch({
    executablePath: machineChromium(),
    // Date fields follow the browser's own language, not the page's. Debian's
    // Chromium has French only with the chromium-l10n package.
    env: {...process.env, LANGUAGE: 'fr'},
  });
  try {
    for (const [name, scene] of Object.entries({screens, ...GUIDE_SCENES})) {
      const camera = await Camera.on(browser, demo);
      await scene(camera);
      await camera.page.close();
      await saveStrip(camera.screenshots, join(FOLDER, `${name}.png`));
      console.log(`docs/images/${name}.png`);
    }
  } finally {
    await browser.close();
  }
}

async function main(): Promise<void> {
  ensureChromium();
  const demo = await startDemo();
  await retake(demo).finally(demo.server.stop);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
