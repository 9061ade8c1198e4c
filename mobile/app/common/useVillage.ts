import type {Village} from '@village/contract/villages/village';
import {useContext} from 'react';

import {VillageContext} from '../navigation/ScreenContext';

/** The village that the screen is about. */
export function useVillage(): Village {
  const village = useContext(VillageContext);
  if (!village) {
    throw new Error('useVillage is only for the screens of a village.');
  }
  return village;
}
