import {pathToOpen} from '@village/contract/notifications/target';
import {useEffect} from 'react';
import {AppState} from 'react-native';

import {currentUser} from '../auth/session';
import {useUser} from '../auth/useUser';
import {followedVillages} from '../common/homeVillage';
import {writePreference} from '../common/preferences';
import {useIsOffline} from '../common/useIsOffline';
import {openPath} from '../navigation/openPath';
import {refreshReads} from '../redux/refreshReads';
import {adoptAccountTopics, currentTopics, useChoices} from './choices';
import {deviceToken} from './device/deviceToken';
import {removeFromTray} from './device/tray';
import type {PushChannel} from './PushChannel';
import {markSeen} from './seen';
import {useFollowedVillages} from './useFollowedVillages';

/** Lets a burst of notifications cost one refresh. */
const REFRESH_DELAY_MS = 150;

function useHandlers(channel: PushChannel): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    return channel.onMessage(() => {
      clearTimeout(timer);
      timer = setTimeout(refreshReads, REFRESH_DELAY_MS);
    });
  }, [channel]);

  useEffect(
    () =>
      channel.onOpen(message => {
        markSeen([message]);
        openPath(pathToOpen(message));
      }),
    [channel],
  );
}

function useRegistration(channel: PushChannel, userId?: string): void {
  const isOffline = useIsOffline();

  useEffect(() => {
    const register = () =>
      deviceToken().then(token => channel.register(token, currentTopics()));
    if (isOffline) {
      return;
    }
    register();
    const waking = AppState.addEventListener('change', state => {
      if (state === 'active') {
        register();
      }
    });
    return () => waking.remove();
  }, [channel, userId, isOffline]);
}

/** Keeps a channel in step with the account and the topics, and acts on what it brings. */
export function usePush(channel: PushChannel): void {
  const userId = useUser()?.id;
  const choices = useChoices();
  const {slugs} = useFollowedVillages();

  useEffect(() => {
    adoptAccountTopics(currentUser());
    channel.setTopics(currentTopics());
  }, [channel, userId, choices]);

  useEffect(() => writePreference(followedVillages, slugs), [slugs]);

  useEffect(() => {
    removeFromTray(shown => shown.userId !== null && shown.userId !== userId);
  }, [userId]);

  useRegistration(channel, userId);
  useHandlers(channel);
}
