import {Suspense, useMemo} from 'react';

import {useAccountKey} from '../auth/useAccountKey';
import {ErrorBoundary} from './ErrorBoundary';
import type {ScreenSpec} from './feature';
import {LoadingScreen} from './LoadingScreen';
import {belongsToVillage} from './registry';
import {ScreenChrome} from './ScreenChrome';
import {ScreenContent} from './ScreenContent';
import {PlaceContext, SavedAtContext} from './ScreenContext';
import type {RouteParams} from './stack';
import {useOldestSavedAt} from './useOldestSavedAt';

interface Props {
  screen: ScreenSpec;
  params: RouteParams | undefined;
  /** The stack's route: the screen's own, or the one that holds its tab. */
  routeKey: string;
  isTab?: boolean;
}

/** All that every screen gets: its village, banners, guard and error boundary. */
export function ScreenFrame({screen, params, routeKey, isTab}: Props) {
  const slug = belongsToVillage(screen) ? params?.slug : undefined;
  const place = useMemo(() => ({slug, routeKey}), [slug, routeKey]);
  const [savedAt, noteSavedAt] = useOldestSavedAt();
  const accountKey = useAccountKey();

  return (
    <PlaceContext value={place}>
      <SavedAtContext value={noteSavedAt}>
        <ScreenChrome screen={screen} savedAt={savedAt} isTab={isTab}>
          {village => (
            <ErrorBoundary key={accountKey}>
              <Suspense fallback={<LoadingScreen />}>
                <ScreenContent
                  screen={screen}
                  params={params}
                  village={village}
                />
              </Suspense>
            </ErrorBoundary>
          )}
        </ScreenChrome>
      </SavedAtContext>
    </PlaceContext>
  );
}
