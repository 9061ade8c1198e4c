import type * as Phone from './sentry';

/** The SDK is a script of its own, fetched only by sites that set a DSN. */
export const withSentry: typeof Phone.withSentry = run => {
  import('./browserSdk').then(run, () => {
    // Offline: a report could not be sent either.
  });
};
