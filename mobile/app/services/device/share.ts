import {Platform, Share} from 'react-native';

import {copyText} from './clipboard';

export interface SharedLink {
  title: string;
  url: string;
}

export async function shareLink({title, url}: SharedLink): Promise<void> {
  try {
    // Android ignores `url`.
    await Share.share(
      Platform.OS === 'ios'
        ? {message: title, url}
        : {title, message: `${title}\n${url}`},
    );
  } catch {
    await copyText(url, 'linkCopied');
  }
}
