import type * as Phone from './settings';

/** No page may open a browser's settings: screens explain the way instead. */
export const canOpenSettings: typeof Phone.canOpenSettings = false;

export const openSettings: typeof Phone.openSettings = async () => {};
