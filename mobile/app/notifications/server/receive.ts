import type {Notification} from '@village/contract/notifications/notification';
import {AppState} from 'react-native';

import {currentUser} from '../../auth/session';
import {readPreference, writePreference} from '../../common/preferences';
import {currentLanguage} from '../../locales/i18n';
import {useNotificationTexts} from '../../locales/notifications';
import {stackRoutes} from '../../navigation/stack';
import {reportError} from '../../services/crashReports/crashReports';
import {showToast} from '../../ui/showToast';
import {currentTopics} from '../choices';
import {taps} from '../device/taps';
import {showInTray} from '../device/tray';
import type {TrayItem} from '../device/trayTypes';
import {position} from '../preferences';
import {markSeen} from '../seen';

const TOAST_LENGTH = 140;

/** The server may not yet know of a sign-out or a switch made offline. */
function isWanted({userId, topics}: Notification): boolean {
  return userId === null
    ? currentTopics().some(topic => topics.includes(topic))
    : userId === currentUser()?.id;
}

/** A message in the conversation that is on screen needs no alert. */
function isBeingRead({target}: Notification): boolean {
  return target === `conversation:${stackRoutes().at(-1)?.params?.id}`;
}

function toast({message, title, body}: TrayItem): void {
  const text = [...`${title}\n${body.replace(/\s+/g, ' ')}`.trim()];
  const ending = text.length > TOAST_LENGTH ? '…' : '';
  showToast(text.slice(0, TOAST_LENGTH).join('') + ending, {
    action: {
      label: useNotificationTexts.t('open'),
      onPress: () => taps.call(message),
    },
  });
}

async function show(notification: Notification): Promise<void> {
  const {id, village, target, userId} = notification;
  const language = currentLanguage();
  const item = {
    message: {id, village, target, userId},
    title: notification.title[language],
    body: notification.body[language],
    createdAt: Date.parse(notification.createdAt),
  };
  const isActive = AppState.currentState === 'active';
  if (isActive && isBeingRead(notification)) {
    markSeen([item.message]);
  } else if (!(await showInTray(item).catch(reportError)) && isActive) {
    toast(item);
  }
}

/** Shows a notification, unless the stream or the catch-up already has. Tells whether it was new. */
export async function receive(notification: Notification): Promise<boolean> {
  if (notification.sequence <= readPreference(position)) {
    return false;
  }
  writePreference(position, notification.sequence);
  if (!isWanted(notification)) {
    return false;
  }
  await show(notification);
  return true;
}
