import {chooseFiles} from './fileChooser';
import type {LocalFile} from './localFile';
import {QUALITY, uploadSize} from './photoFormat';
import type * as Phone from './photos';

async function shrink(file: File): Promise<LocalFile> {
  const image = await createImageBitmap(file);
  const canvas = document.createElement('canvas');
  Object.assign(canvas, uploadSize(image));
  const context = canvas.getContext('2d')!;
  // JPEG would turn a logo's transparent ground black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();
  const type = 'image/jpeg';
  return {uri: canvas.toDataURL(type, QUALITY), name: 'photo.jpg', type};
}

export const pickPhotos: typeof Phone.pickPhotos = async (source, limit) => {
  const files = await chooseFiles(
    source === 'camera'
      ? {accept: 'image/*', capture: 'environment'}
      : {accept: 'image/*', multiple: limit > 1},
  );
  if (files.length === 0) {
    return {status: 'cancelled'};
  }
  try {
    const photos = await Promise.all(files.slice(0, limit).map(shrink));
    return {status: 'picked', photos};
  } catch {
    return {status: 'failed'};
  }
};
