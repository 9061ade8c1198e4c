import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';

import type {LocalFile} from './localFile';
import {JPEG_QUALITY, jpegAt, uploadSize} from './photoFormat';

/** An upright JPEG, whatever the camera wrote: the server cannot read HEIC. */
export async function shrinkPhoto(uri: string): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  // Measured once decoded, since the picker's sizes may ignore the rotation.
  const original = await context.renderAsync();
  const shrunk = await context.resize(uploadSize(original)).renderAsync();
  const saved = await shrunk.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  for (const held of [context, original, shrunk]) {
    held.release();
  }
  return jpegAt(saved.uri);
}
