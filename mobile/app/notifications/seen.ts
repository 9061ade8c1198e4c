import {
  LIST_LIMIT,
  type Notification,
} from '@village/contract/notifications/notification';

import {currentUser} from '../auth/session';
import {readPreference, writePreference} from '../common/preferences';
import {callApi} from '../services/api/callApi';
import {removeFromTray} from './device/tray';
import {seenIds} from './preferences';
import type {PushMessage} from './PushChannel';

export function isUnread(
  {id, readAt}: Notification,
  seen = readPreference(seenIds),
): boolean {
  return readAt === null && !seen.includes(id);
}

/** The server hears of the personal ones, so that no e-mail follows and other devices agree. */
export function markSeen(messages: PushMessage[]): void {
  const ids = messages.map(({id}) => id);
  const seen = new Set([...ids, ...readPreference(seenIds)]);
  writePreference(seenIds, [...seen].slice(0, 2 * LIST_LIMIT));
  removeFromTray(({id}) => ids.includes(id));

  const own = messages.filter(({userId}) => userId === currentUser()?.id);
  if (own.length > 0) {
    // Offline, they are sent again the next time that the list is looked at.
    callApi('POST /me/notifications/read', {
      body: {ids: own.map(({id}) => id)},
      quiet: true,
    }).catch(() => undefined);
  }
}
