import {useContext} from 'react';

import {PlaceContext} from '../navigation/ScreenContext';
import {useHomeSlug} from './homeVillage';

/** The screen's village. Outside one: the home village, or '' if there is none. */
export function useSlug(): string {
  const home = useHomeSlug();
  return useContext(PlaceContext).slug ?? home ?? '';
}
