import type {Message} from '@village/contract/messages/conversation';
import {useEffect} from 'react';

import {useIsOffline} from '../../common/useIsOffline';
import {removeFromTray} from '../../notifications/device/tray';
import {callApi} from '../../services/api/callApi';
import {useIsLookedAt} from '../Notifications/useIsLookedAt';

/** While a conversation is looked at, what it shows counts as read. */
export function useMarkRead(
  id: string,
  unread: number,
  latest: Message | undefined,
): void {
  const isLookedAt = useIsLookedAt();
  const isOffline = useIsOffline();
  const upTo = latest?.createdAt;

  useEffect(() => {
    if (isLookedAt && !isOffline && unread > 0 && upTo) {
      removeFromTray(({target}) => target === `conversation:${id}`);
      // If this fails the messages stay unread, and the next look tries again.
      callApi('POST /me/conversations/:id/read', {
        params: {id},
        body: {upTo},
      }).catch(() => undefined);
    }
  }, [id, isLookedAt, isOffline, unread, upTo]);
}
