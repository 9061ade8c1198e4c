import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';

import type {LocalFile} from './localFile';
import {QUALITY, uploadSize} from './photoFormat';

/**
 * An upright WebP, whatever the camera wrote. The server cannot read HEIC, and
 * JPEG would turn a logo's transparent ground black.
 */
export async function shrinkPhoto(uri: string): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  // Measured once decoded, since the picker's sizes may ignore the rotation.
  const original = await context.renderAsync();
  const shrunk = await context.resize(uploadSize(original)).renderAsync();
  const saved = await shrunk.saveAsync({
    format: SaveFormat.WEBP,
    compress: QUALITY,
  });
  for (const held of [context, original, shrunk]) {
    held.release();
  }
  return {uri: saved.uri, name: 'photo.webp', type: 'image/webp'};
}
