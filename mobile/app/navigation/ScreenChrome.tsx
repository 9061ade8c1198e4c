import {useIsFocused} from '@react-navigation/native';
import type {Village} from '@village/contract/villages/village';
import {useContext, useMemo, type ReactNode} from 'react';

import {useHomeSlug} from '../common/homeVillage';
import {useIsOffline} from '../common/useIsOffline';
import type {Reading} from '../services/api/reading';
import {useRead} from '../services/api/useRead';
import {CoveredContext} from '../ui/CoveredContext';
import {ScreenDefaults} from '../ui/ScreenDefaults';
import type {ScreenSpec} from './feature';
import {OfflineBanner} from './OfflineBanner';
import {
  BottomRouteContext,
  PlaceContext,
  VillageContext,
} from './ScreenContext';
import {useGo} from './useGo';
import {VisitBar} from './VisitBar';

interface Props {
  screen: ScreenSpec;
  savedAt: number | undefined;
  isTab?: boolean;
  children(village: Reading<Village>): ReactNode;
}

/** Reads the screen's village, and hands `Screen` its back button and banners. */
export function ScreenChrome({screen, savedAt, isTab, children}: Props) {
  const {slug, routeKey} = useContext(PlaceContext);
  const reading = useRead('GET /villages/:slug', {skip: !slug});
  const village = reading.data;
  const home = useHomeSlug();
  const isOffline = useIsOffline();
  const isBottom = useContext(BottomRouteContext) === routeKey;
  const isCovered = !useIsFocused();
  const go = useGo();

  const defaults = useMemo(
    () => ({
      onBack: isBottom ? undefined : go.back,
      hasTabBar: isTab,
      wide: screen.wide,
      banner: (
        <>
          {village && home && home !== village.slug && (
            <VisitBar village={village.name} />
          )}
          {isOffline && (
            <OfflineBanner clock={village?.clock} savedAt={savedAt} />
          )}
        </>
      ),
    }),
    [go, home, isBottom, isOffline, isTab, savedAt, screen.wide, village],
  );

  return (
    <VillageContext value={village ?? null}>
      <CoveredContext value={isCovered}>
        <ScreenDefaults value={defaults}>{children(reading)}</ScreenDefaults>
      </CoveredContext>
    </VillageContext>
  );
}
