import type * as Phone from './BrowserHost';

/** A browser opens pages in a tab of their own. */
export const BrowserHost: typeof Phone.BrowserHost = () => null;
