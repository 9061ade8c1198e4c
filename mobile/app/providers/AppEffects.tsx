import {Suspense} from 'react';

import {ErrorBoundary} from '../navigation/ErrorBoundary';
import {features} from '../navigation/features';
import {useConnectionWatch} from './useConnectionWatch';

/** What runs for as long as the app does, whichever screen is open. */
export function AppEffects() {
  useConnectionWatch();
  return features.map(
    ({Effect}, index) =>
      Effect && (
        <ErrorBoundary key={index} silent>
          <Suspense>
            <Effect />
          </Suspense>
        </ErrorBoundary>
      ),
  );
}
