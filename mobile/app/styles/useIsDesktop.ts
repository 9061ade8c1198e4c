import {Platform, useWindowDimensions} from 'react-native';

import {sizes} from './theme';

/** A wide browser window, whose mouse cannot swipe sideways. */
export function useIsDesktop(): boolean {
  return useWindowDimensions().width > sizes.column && Platform.OS === 'web';
}
