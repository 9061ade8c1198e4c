import {sentryDsn} from '../../config';
import {scrubEvent} from './scrub';
import {withSentry, type Sdk} from './sentry';

interface FailedCall {
  method: string;
  path: string;
  /** Absent when the server did not answer. */
  status?: number;
}

function whenEnabled(run: (sdk: Sdk, dsn: string) => void): void {
  const dsn = sentryDsn;
  if (dsn) {
    withSentry(sdk => run(sdk, dsn));
  }
}

export function startCrashReports(): void {
  whenEnabled((sdk, dsn) =>
    sdk.init({
      dsn,
      sendDefaultPii: false,
      // Breadcrumbs hold addresses and labels, and those of a native crash never pass through `beforeSend`.
      maxBreadcrumbs: 0,
      // Counting visits, on a phone and in a browser, is no part of reporting crashes.
      enableAutoSessionTracking: false,
      integrations: all => all.filter(({name}) => name !== 'BrowserSession'),
      beforeSend: scrubEvent,
    }),
  );
}

export function setCrashUser(id: string | null): void {
  whenEnabled(sdk => sdk.setUser(id ? {id} : null));
}

export function reportError(error: unknown): void {
  whenEnabled(sdk => sdk.captureException(error));
}

export function reportFailedCall({method, path, status}: FailedCall): void {
  const message = `${method.toUpperCase()} ${path} failed: ${status ?? 'no answer'}`;
  whenEnabled(sdk => sdk.captureMessage(message, 'warning'));
}
