import {Image} from 'expo-image';

import {pictureUri, type PictureProps} from './pictureProps';

export function Picture({
  url,
  alt,
  thumbnail,
  fit = 'cover',
  style,
  onError,
}: PictureProps) {
  return (
    <Image
      source={{uri: pictureUri(url, thumbnail)}}
      recyclingKey={url}
      contentFit={fit}
      transition={150}
      accessible={Boolean(alt)}
      accessibilityLabel={alt}
      onError={onError}
      style={style}
    />
  );
}
