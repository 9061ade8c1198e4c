import type {ImageStyle, StyleProp} from 'react-native';

import {serverUrl} from '../config';

export interface PictureProps {
  /** As the server gives it. */
  url: string;
  /** Left out when the text nearby says it all. */
  alt?: string;
  thumbnail?: boolean;
  fit?: 'cover' | 'contain';
  style?: StyleProp<ImageStyle>;
  onError?: () => void;
}

export function pictureUri(url: string, thumbnail = false): string {
  if (!url.startsWith('/')) {
    return url;
  }
  const size = `${url.includes('?') ? '&' : '?'}size=thumb`;
  return serverUrl + url + (thumbnail ? size : '');
}
