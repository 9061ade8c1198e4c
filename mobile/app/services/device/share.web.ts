import {copyText} from './clipboard';
import type * as Phone from './share';

export const shareLink: typeof Phone.shareLink = async ({title, url}) => {
  try {
    await navigator.share({title, url});
  } catch (error) {
    const dismissed =
      error instanceof DOMException && error.name === 'AbortError';
    // Most computers have no share sheet at all.
    if (!dismissed) {
      await copyText(url, 'linkCopied');
    }
  }
};
