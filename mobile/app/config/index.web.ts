import type * as Phone from './index';

export const serverUrl: typeof Phone.serverUrl = window.location.origin;

export const homeVillage: typeof Phone.homeVillage = null;

export const linkPrefixes: typeof Phone.linkPrefixes = [serverUrl];

export const sentryDsn: typeof Phone.sentryDsn =
  document.querySelector<HTMLMetaElement>('meta[name="sentry-dsn"]')?.content ||
  null;

export const hasMapsKey: typeof Phone.hasMapsKey = false;
