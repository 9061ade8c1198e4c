import pLimit from 'p-limit';

import {invalid, tooLarge} from '../http/refusals';

const LONGEST_SIDE = 1600;
const THUMB_SIDE = 400;
const MAX_MEGAPIXELS = 50;
const FORMATS = ['jpeg', 'png', 'webp', 'gif'];

// One picture at a time bounds memory and leaves threads free for readers.
const oneAtATime = pLimit(1);

const notAPicture = () =>
  invalid('file', {
    fr: 'Ce fichier n’est pas une image JPEG, PNG, WebP ou GIF lisible.',
    en: 'This file is not a readable JPEG, PNG, WebP or GIF picture.',
  });

const refuseUnreadable = (): never => {
  throw notAPicture();
};

/** Upright JPEGs with no metadata, which sharp leaves out unless asked. */
export function resizePicture(
  upload: Buffer,
): Promise<{image: Buffer; thumb: Buffer}> {
  return oneAtATime(async () => {
    const {default: sharp} = await import('sharp');
    sharp.cache(false);
    sharp.concurrency(1);
    if (upload.length === 0) {
      throw notAPicture();
    }
    const {format, width, height} = await sharp(upload, {
      limitInputPixels: false,
    })
      .metadata()
      .catch(refuseUnreadable);
    if (!FORMATS.includes(format)) {
      throw notAPicture();
    }
    if (width * height > MAX_MEGAPIXELS * 1e6) {
      throw tooLarge({
        fr: `Cette image dépasse ${MAX_MEGAPIXELS} millions de pixels.`,
        en: `This picture is over ${MAX_MEGAPIXELS} megapixels.`,
      });
    }
    const shrink = (source: Buffer, side: number) =>
      sharp(source, {failOn: 'error'})
        .autoOrient()
        .resize(side, side, {fit: 'inside', withoutEnlargement: true})
        .flatten({background: 'white'})
        .jpeg({quality: 78})
        .toBuffer()
        .catch(refuseUnreadable);
    const image = await shrink(upload, LONGEST_SIDE);
    return {image, thumb: await shrink(image, THUMB_SIDE)};
  });
}
