import {Handlers} from '../Handlers';

/** Taps on a notification, in the system's tray or on its toast. */
export const taps = new Handlers();
