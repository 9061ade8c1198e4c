import {Platform} from 'react-native';

import {appleMapsLink, geoLink, type Place} from './mapLinks';
import {openLink} from './openLink';

export function openMapApp(place: Place): Promise<void> {
  return openLink(
    Platform.OS === 'ios' ? appleMapsLink(place) : geoLink(place),
  );
}
