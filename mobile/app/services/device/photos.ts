import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

import {isCameraRefused} from './cameraAccess';
import type {LocalFile} from './localFile';
import {shrinkPhoto} from './shrinkPhoto';

export type PhotoSource = 'camera' | 'gallery';

export type PhotoPick =
  | {status: 'picked'; photos: LocalFile[]}
  | {status: 'cancelled' | 'refused' | 'failed'};

async function pick(source: PhotoSource, limit: number): Promise<PhotoPick> {
  if (source === 'camera' && (await isCameraRefused())) {
    return {status: 'refused'};
  }
  const {didCancel, errorCode, assets} = await (source === 'camera'
    ? launchCamera({mediaType: 'photo'})
    : launchImageLibrary({mediaType: 'photo', selectionLimit: limit}));
  if (errorCode) {
    return {status: errorCode === 'permission' ? 'refused' : 'failed'};
  }
  if (didCancel || !assets) {
    return {status: 'cancelled'};
  }
  // Old Android pickers ignore the limit. One at a time spares the memory.
  const photos: LocalFile[] = [];
  for (const uri of assets.flatMap(asset => asset.uri ?? []).slice(0, limit)) {
    photos.push(await shrinkPhoto(uri));
  }
  return {status: 'picked', photos};
}

export function pickPhotos(
  source: PhotoSource,
  limit: number,
): Promise<PhotoPick> {
  return pick(source, limit).catch(() => ({status: 'failed'}));
}
