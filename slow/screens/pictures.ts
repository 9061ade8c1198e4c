import {join} from 'node:path';

import type {Case} from './cases';
import type {Reader} from './Reader';

const DESKTOP = 1280;
const TALLEST = 2600;

/** Makes the window as tall as the screen, so that nothing is scrolled away. */
async function savePicture(reader: Reader, path: string, width: number) {
  const {page} = reader;
  await reader.resize(width);
  await reader.settle();
  const height = await page.evaluate(() => {
    const hidden = [...document.querySelectorAll('div')].map(
      box => box.scrollHeight - box.clientHeight,
    );
    return innerHeight + Math.max(...hidden);
  });
  await reader.resize(width, Math.min(height, TALLEST));
  await reader.settle();
  await page.screenshot({path});
}

/** Saves a screen as three readers see it into SHOTS_DIR, when that is set. */
export async function savePictures(
  title: string,
  screen: Case,
  usual: Reader,
  large: Reader,
) {
  const folder = process.env.SHOTS_DIR;
  if (folder) {
    const file = `${title.replace(/\W+/g, '-')}.png`;
    await usual.open(screen);
    await savePicture(usual, join(folder, 'phone', file), usual.eyes.width);
    await savePicture(usual, join(folder, 'desktop', file), DESKTOP);
    await savePicture(large, join(folder, 'large', file), large.eyes.width);
  }
}
