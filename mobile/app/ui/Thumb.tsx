import {useState} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {layout} from '../styles/layout';
import {colors, radius, sizes} from '../styles/theme';
import {Icon, type IconName} from './Icon';
import {Picture} from './Picture';

const ICON_SIZES = {small: 28, large: 38, banner: 64};

interface Props {
  icon: IconName;
  url?: string | null;
  alt?: string;
  size?: keyof typeof ICON_SIZES;
  fit?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
}

/** A picture, or the icon on the tint when there is none or it cannot load. */
export function Thumb({icon, url, alt, size = 'small', fit, style}: Props) {
  const [failedUrl, setFailedUrl] = useState<string>();
  const shownUrl = url === failedUrl ? null : url;
  const isBanner = size === 'banner';
  return (
    <View
      style={[
        layout.center,
        styles.frame,
        styles[size],
        !!shownUrl && isBanner && styles.tall,
        !!shownUrl && fit === 'contain' && styles.mount,
        style,
      ]}>
      {shownUrl ? (
        <Picture
          url={shownUrl}
          alt={alt}
          thumbnail={!isBanner}
          fit={fit}
          onError={() => setFailedUrl(shownUrl)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={icon} size={ICON_SIZES[size]} tone="accent" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.thumb,
    backgroundColor: colors.tint,
  },
  small: {width: sizes.thumb, height: sizes.thumb},
  large: {width: sizes.largeThumb, height: sizes.largeThumb},
  banner: {
    height: 140,
    borderRadius: radius.card,
    backgroundColor: colors.tintStrong,
  },
  tall: {height: 200},
  mount: {backgroundColor: colors.ground},
});
