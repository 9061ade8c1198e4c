import {Platform} from 'react-native';

import {hasMapsKey} from '../../config';

/** On Android the map crashes the app unless the build has a Google key. */
export const canShowMap: boolean =
  Platform.OS === 'ios' || (Platform.OS === 'android' && hasMapsKey);
