import * as Sentry from '@sentry/react-native';

export type Sdk = Pick<
  typeof Sentry,
  'setUser' | 'captureException' | 'captureMessage'
> & {init: (options: Options) => unknown};

export interface Options {
  dsn: string;
  sendDefaultPii: false;
  maxBreadcrumbs: 0;
  enableAutoSessionTracking: false;
  integrations: <Integration extends {name: string}>(
    defaults: Integration[],
  ) => Integration[];
  beforeSend: (event: Sentry.ErrorEvent) => Sentry.ErrorEvent;
}

export function withSentry(run: (sdk: Sdk) => void): void {
  run(Sentry);
}
