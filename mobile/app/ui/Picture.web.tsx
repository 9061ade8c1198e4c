import {StyleSheet, View} from 'react-native';

import {pictureUri, type PictureProps} from './pictureProps';

const FILL = {position: 'absolute', width: '100%', height: '100%'} as const;

export function Picture({
  url,
  alt = '',
  thumbnail,
  fit = 'cover',
  style,
  onError,
}: PictureProps) {
  return (
    <View style={[styles.frame, style]}>
      <img
        src={pictureUri(url, thumbnail)}
        alt={alt}
        loading="lazy"
        decoding="async"
        draggable={false}
        onError={onError}
        style={{...FILL, objectFit: fit}}
      />
    </View>
  );
}

const styles = StyleSheet.create({frame: {overflow: 'hidden'}});
