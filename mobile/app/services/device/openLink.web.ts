import type * as Phone from './openLink';
import {isWebAddress} from './webAddress';

export const openLink: typeof Phone.openLink = async url => {
  // A link that another app answers would leave an empty tab behind.
  window.open(url, isWebAddress(url) ? '_blank' : '_self', 'noopener');
};
