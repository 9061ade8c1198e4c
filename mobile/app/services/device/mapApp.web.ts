import {copyText} from './clipboard';
import type * as Phone from './mapApp';
import {appleMapsLink, geoLink, placeText} from './mapLinks';
import {openLink} from './openLink';

export const openMapApp: typeof Phone.openMapApp = async place => {
  const isApple = /iPhone|iPad|Macintosh/.test(navigator.userAgent);
  if (!isApple && !/Android/.test(navigator.userAgent)) {
    // Most other computers have no app that answers the link.
    await copyText(placeText(place), 'placeCopied');
  }
  await openLink(isApple ? appleMapsLink(place) : geoLink(place));
};
