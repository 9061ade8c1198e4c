import type {PushMessage} from '../PushChannel';
import {taps} from './taps';
import type * as Phone from './tray';

const PERMISSIONS = {
  granted: 'granted',
  denied: 'refused',
  default: 'undecided',
} as const;

const shown = new Map<PushMessage, Notification>();

const isAvailable = () => 'Notification' in window && window.isSecureContext;

export const readPermission: typeof Phone.readPermission = async () =>
  isAvailable() ? PERMISSIONS[Notification.permission] : 'unavailable';

export const requestPermission: typeof Phone.requestPermission = async () => {
  if (isAvailable()) {
    await Notification.requestPermission();
  }
};

/** Only for a hidden page: a visible one shows a toast. */
export const showInTray: typeof Phone.showInTray = async item => {
  if (!document.hidden || (await readPermission(true)) !== 'granted') {
    return false;
  }
  const {message, title, body} = item;
  try {
    const notification = new Notification(title, {
      body,
      tag: message.id,
      icon: '/icon-192.png',
    });
    notification.onclick = () => {
      window.focus();
      taps.call(message);
    };
    shown.set(message, notification);
    return true;
  } catch {
    // Chrome on Android has the class but lets no page construct it.
    return false;
  }
};

export const trayMessages: typeof Phone.trayMessages = async () => [
  ...shown.keys(),
];

export const removeFromTray: typeof Phone.removeFromTray = async isUnwanted => {
  for (const message of [...shown.keys()].filter(isUnwanted)) {
    shown.get(message)?.close();
    shown.delete(message);
  }
};

/** A browser's notifications go with their page, so none can launch it. */
export const noteLaunchingTap: typeof Phone.noteLaunchingTap = async () => {};
