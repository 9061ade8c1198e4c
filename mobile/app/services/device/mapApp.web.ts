import type * as Phone from './mapApp';
import {appleMapsLink, geoLink, mapPageLink} from './mapLinks';
import {openLink} from './openLink';

export const openMapApp: typeof Phone.openMapApp = place => {
  if (/Android/.test(navigator.userAgent)) {
    return openLink(geoLink(place));
  }
  const isApple = /iPhone|iPad|Macintosh/.test(navigator.userAgent);
  return openLink(isApple ? appleMapsLink(place) : mapPageLink(place));
};
