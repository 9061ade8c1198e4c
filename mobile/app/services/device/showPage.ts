import {DeviceEventEmitter} from 'react-native';

export const SHOW_PAGE = 'village.showPage';

/** `BrowserHost` listens. */
export function showPage(url: string): void {
  DeviceEventEmitter.emit(SHOW_PAGE, url);
}
