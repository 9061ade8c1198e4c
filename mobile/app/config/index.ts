import settings from 'phone-app-settings';

/** An origin, with no trailing slash. */
export const serverUrl: string = settings.server;

/** Null when the user chooses one. */
export const homeVillage: string | null = settings.homeVillage;

/** The app's id is its scheme, so two villages' apps never claim the same. */
export const linkPrefixes: string[] = [serverUrl, `${settings.appId}://`];

export const sentryDsn: string | null = settings.sentryDsn;

export const hasMapsKey: boolean = settings.androidMapsKey !== null;
