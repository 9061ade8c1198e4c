import {serverData} from './serverData';
import {store} from './store';

/** Asks again for all that is on screen. What is unchanged costs a 304. */
export function refreshReads(): void {
  store.dispatch(serverData.util.invalidateTags(['Read']));
}
