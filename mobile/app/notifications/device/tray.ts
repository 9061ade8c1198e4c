import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import {Platform} from 'react-native';

import {useNotificationTexts} from '../../locales/notifications';
import {reportError} from '../../services/crashReports/crashReports';
import {colors} from '../../styles/theme';
import type {PushMessage} from '../PushChannel';
import {taps} from './taps';
import type {Permission, TrayItem} from './trayTypes';

let lastTappedId: string | undefined;

/** Android reports a permission that was never asked for as denied. */
export async function readPermission(hasAsked: boolean): Promise<Permission> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.DENIED) {
    return hasAsked || Platform.OS === 'ios' ? 'refused' : 'undecided';
  }
  return authorizationStatus === AuthorizationStatus.NOT_DETERMINED
    ? 'undecided'
    : 'granted';
}

export async function requestPermission(): Promise<void> {
  await notifee.requestPermission();
}

/** On Android, notifee reads a notification's texts as HTML. */
function literally(text: string): string {
  return Platform.OS === 'android'
    ? escapeHtml(text).replace(/\n/g, '<br>')
    : text;
}

/** False when the system will not show it. */
export async function showInTray(item: TrayItem): Promise<boolean> {
  if ((await readPermission(true)) !== 'granted') {
    return false;
  }
  const channel = item.message.userId ? 'personal' : 'village';
  await notifee.createChannel({
    id: channel,
    name: useNotificationTexts.t(`${channel}Channel`),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  const body = literally(item.body);
  await notifee.displayNotification({
    id: item.message.id,
    title: literally(item.title),
    body,
    data: {message: JSON.stringify(item.message)},
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      color: colors.accentText,
      // Without it, a tap does not open the app.
      pressAction: {id: 'default'},
      timestamp: item.createdAt,
      showTimestamp: true,
      // Notifee refuses this style with no text.
      ...(body && {style: {type: AndroidStyle.BIGTEXT, text: body}}),
    },
    ios: {sound: 'default'},
  });
  return true;
}

function messageOf(notification?: Notification): PushMessage | undefined {
  const json = notification?.data?.message;
  return typeof json === 'string' ? JSON.parse(json) : undefined;
}

export async function trayMessages(): Promise<PushMessage[]> {
  const displayed = await notifee.getDisplayedNotifications();
  return displayed.flatMap(({notification}) => messageOf(notification) ?? []);
}

export async function removeFromTray(
  isUnwanted: (message: PushMessage) => boolean,
): Promise<void> {
  try {
    for (const {id} of (await trayMessages()).filter(isUnwanted)) {
      await notifee.cancelDisplayedNotification(id);
    }
  } catch (error) {
    reportError(error);
  }
}

/** A tap that launches the app is reported twice: as an event and as the initial notification. */
function noteTap(notification?: Notification): void {
  const message = messageOf(notification);
  if (message && message.id !== lastTappedId) {
    lastTappedId = message.id;
    taps.call(message);
  }
}

async function noteEvent({type, detail}: Event): Promise<void> {
  if (type === EventType.PRESS) {
    noteTap(detail.notification);
  }
}

/** To call as the bundle loads: the system may start it with no screen. */
export function listenToTray(): void {
  notifee.onBackgroundEvent(noteEvent);
  notifee.onForegroundEvent(noteEvent);
}

/** To call once there is a screen, since Android reads it from the activity. */
export async function noteLaunchingTap(): Promise<void> {
  noteTap((await notifee.getInitialNotification())?.notification);
}
