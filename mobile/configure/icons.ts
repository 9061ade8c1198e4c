import sharp, {type Sharp} from 'sharp';

const STORE_SIZE = 1024;
const SPLASH_POINTS = 120;
/** Pixels per point of the one Android density supplied; phones scale it down. */
const XXXHDPI = 4;
const CATALOG = 'ios/Images.xcassets';

function catalog(images?: object[]): string {
  return JSON.stringify({images, info: {version: 1, author: 'xcode'}});
}

function rounded(icon: Sharp, size: number): Promise<Buffer> {
  const mask = `<svg width="${size}" height="${size}"><rect width="${size}" height="${size}" rx="${size * 0.22}"/></svg>`;
  return icon
    .resize(size)
    .composite([{input: Buffer.from(mask), blend: 'dest-in'}])
    .png()
    .toBuffer();
}

/** Android shows the middle 72 of 108 points, cut to the launcher's shape. */
function adaptive(icon: Sharp): Promise<Buffer> {
  const edge = 18 * XXXHDPI;
  return icon
    .resize(72 * XXXHDPI)
    .extend({
      top: edge,
      right: edge,
      bottom: edge,
      left: edge,
      extendWith: 'copy',
    })
    .png()
    .toBuffer();
}

/** The launcher icons and splash pictures of both platforms, from one picture. */
export async function iconFiles(
  source: string,
): Promise<Record<string, Buffer | string>> {
  // The App Store refuses an icon with transparency.
  const square = await sharp(source)
    .resize(STORE_SIZE, STORE_SIZE, {fit: 'contain', background: 'white'})
    .flatten({background: 'white'})
    .png()
    .toBuffer();
  const icon = () => sharp(square);

  return {
    'android/res/mipmap-xxxhdpi/ic_launcher.png': await rounded(
      icon(),
      48 * XXXHDPI,
    ),
    'android/res/mipmap-xxxhdpi/ic_launcher_foreground.png':
      await adaptive(icon()),
    'android/res/drawable-xxxhdpi/splash_logo.png': await rounded(
      icon(),
      SPLASH_POINTS * XXXHDPI,
    ),
    [`${CATALOG}/Contents.json`]: catalog(),
    [`${CATALOG}/AppIcon.appiconset/icon.png`]: square,
    [`${CATALOG}/AppIcon.appiconset/Contents.json`]: catalog([
      {
        filename: 'icon.png',
        idiom: 'universal',
        platform: 'ios',
        size: '1024x1024',
      },
    ]),
    [`${CATALOG}/SplashLogo.imageset/logo.png`]: await rounded(
      icon(),
      SPLASH_POINTS * 3,
    ),
    [`${CATALOG}/SplashLogo.imageset/Contents.json`]: catalog([
      {filename: 'logo.png', idiom: 'universal', scale: '3x'},
    ]),
  };
}
