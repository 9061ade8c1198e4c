import type {Village} from '@village/contract/villages/village';
import {useMemo} from 'react';

import {RoleGuard} from '../auth/RoleGuard';
import type {Reading} from '../services/api/reading';
import type {ScreenSpec} from './feature';
import {LoadingScreen} from './LoadingScreen';
import {NoVillageScreen} from './NoVillageScreen';
import {belongsToVillage} from './registry';
import type {RouteParams} from './stack';
import {useScreenComponent} from './useScreenComponent';

interface Props {
  screen: ScreenSpec;
  params: RouteParams | undefined;
  village: Reading<Village>;
}

/** Shows the screen once its code and its village, which load together, are there. */
export function ScreenContent({screen, params, village}: Props) {
  const Component = useScreenComponent(screen);
  const element = useMemo(
    () => Component && <Component {...params} />,
    [Component, params],
  );
  const lacksVillage = belongsToVillage(screen) && !village.data;

  if (lacksVillage && village.error) {
    return <NoVillageScreen error={village.error} onRetry={village.refresh} />;
  }
  if (lacksVillage || !element) {
    return <LoadingScreen />;
  }
  return screen.guard ? (
    <RoleGuard guard={screen.guard}>{element}</RoleGuard>
  ) : (
    element
  );
}
