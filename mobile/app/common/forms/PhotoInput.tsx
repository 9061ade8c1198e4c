import {useState} from 'react';
import {View} from 'react-native';

import {useFormTexts} from '../../locales/forms';
import {pickPhotos} from '../../services/device/photos';
import {canOpenSettings, openSettings} from '../../services/device/settings';
import {layout} from '../../styles/layout';
import {Notice} from '../../ui/Notice';
import {WriteButton} from '../WriteButton';
import {PhotoSlot} from './PhotoSlot';
import {usePhotoUploads} from './usePhotoUploads';

interface Props {
  /** The form whose submit waits for the uploads. */
  control: object;
  urls: string[];
  max: number;
  onAdd(url: string): void;
  onRemove(url: string): void;
}

/** The tiles and buttons of `PhotosField` and `PictureField`. */
export function PhotoInput({control, urls, max, onAdd, onRemove}: Props) {
  const t = useFormTexts();
  const {uploads, localUris, add, remove, retry} = usePhotoUploads(
    control,
    onAdd,
  );
  const [trouble, setTrouble] = useState<'refused' | 'failed' | null>(null);
  const count = urls.length + uploads.length;
  const failure = uploads.find(upload => upload.failure)?.failure;

  async function pick(source: 'camera' | 'gallery') {
    const result = await pickPhotos(source, max - count);
    const {status} = result;
    setTrouble(status === 'refused' || status === 'failed' ? status : null);
    if (result.status === 'picked') {
      add(result.photos.slice(0, max - count));
    }
  }

  return (
    <View style={layout.stack}>
      {count > 0 && (
        <View style={layout.wrap}>
          {urls.map((url, index) => (
            <PhotoSlot
              key={url}
              number={index + 1}
              url={localUris.get(url) ?? url}
              onRemove={() => onRemove(url)}
            />
          ))}
          {uploads.map((upload, index) => (
            <PhotoSlot
              key={index}
              number={urls.length + index + 1}
              url={upload.file.uri}
              isSending={!upload.failure}
              onRetry={upload.failure ? () => retry(upload.file) : undefined}
              onRemove={() => remove(upload.file)}
            />
          ))}
        </View>
      )}
      {failure ? (
        <Notice tone="danger" title={t('uploadFailed')} message={failure} />
      ) : null}
      {trouble && (
        <Notice
          message={t(trouble)}
          action={
            trouble === 'refused' && canOpenSettings
              ? {label: t('openSettings'), onPress: openSettings}
              : undefined
          }
        />
      )}
      {count < max && (
        <View style={layout.wrap}>
          <WriteButton
            compact
            variant="outline"
            icon="camera-outline"
            label={t('camera')}
            onPress={() => pick('camera')}
          />
          <WriteButton
            compact
            variant="outline"
            icon="image-outline"
            label={t('gallery')}
            onPress={() => pick('gallery')}
          />
        </View>
      )}
    </View>
  );
}
