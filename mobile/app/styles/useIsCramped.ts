import {useWindowDimensions} from 'react-native';

import {useTextScale} from './useTextScale';

const NARROWEST_ROW = 280;

/** Whether text is so large for the window that side-by-side parts must stack. */
export function useIsCramped(): boolean {
  return useWindowDimensions().width / useTextScale() < NARROWEST_ROW;
}
