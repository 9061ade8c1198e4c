import sharp from 'sharp';

export const PHONE = {width: 390, height: 800};
export const SCALE = 1.5;

const WIDTH = PHONE.width * SCALE;
const HEIGHT = PHONE.height * SCALE;
const GAP = 20 * SCALE;

const ROUNDED = Buffer.from(
  `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="${GAP}"/></svg>`,
);

/** Saves screenshots side by side, as a PNG with a palette to keep it small. */
export async function saveStrip(screenshots: Buffer[], file: string) {
  const phones = await Promise.all(
    screenshots.map(async (screenshot, rank) => ({
      input: await sharp(screenshot)
        .composite([{input: ROUNDED, blend: 'dest-in'}])
        .toBuffer(),
      left: GAP + rank * (WIDTH + GAP),
      top: GAP,
    })),
  );
  const width = GAP + phones.length * (WIDTH + GAP);
  await sharp({
    create: {
      width,
      height: HEIGHT + 2 * GAP,
      channels: 3,
      background: '#E4E1DD',
    },
  })
    .composite(phones)
    .png({palette: true, dither: 0})
    .toFile(file);
}
