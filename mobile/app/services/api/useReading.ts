import {NavigationContext} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query';
import type {ReadRoute} from '@village/contract/api';
import {useCallback, useContext, useEffect} from 'react';

import {useIsOffline} from '../../common/useIsOffline';
import {useSlug} from '../../common/useSlug';
import {SavedAtContext} from '../../navigation/ScreenContext';
import {reads} from './readEndpoints';
import type {Reading, ReadOptions} from './reading';
import type {Outcome, Source} from './revalidate';
import {fillPath, type AnyAddress} from './urls';

type MaybeSource = Source | typeof skipToken;

export function useSource(
  route: ReadRoute,
  {skip, save = true, ...address}: AnyAddress & ReadOptions = {},
): MaybeSource {
  const url = fillPath(route, address, useSlug());
  // A parameter is still empty, as the slug is before a village is chosen.
  const isIncomplete = /\/(\/|\?|$)/.test(url);
  return skip || isIncomplete ? skipToken : {url, save};
}

/** What `useRead` and `usePages` share: the saved copy, its age and refreshing. */
export function useReading<Data>(
  source: MaybeSource,
  fresh: Outcome | undefined,
  refetch: () => PromiseLike<unknown>,
): Reading<Data> {
  const isActive = source !== skipToken;
  const saved = reads.useSavedQuery(
    isActive && !fresh ? source.url : skipToken,
  );
  const {reply, error} = (isActive && (fresh ?? saved.currentData)) || {};

  const refresh = useCallback(async () => {
    if (isActive) {
      await refetch();
    }
  }, [isActive, refetch]);

  const navigation = useContext(NavigationContext);
  useEffect(
    () => navigation?.addListener('focus', refresh),
    [navigation, refresh],
  );

  const noteSavedAt = useContext(SavedAtContext);
  const savedAt = useIsOffline() ? reply?.savedAt : undefined;
  useEffect(
    () => (savedAt ? noteSavedAt?.(savedAt) : undefined),
    [noteSavedAt, savedAt],
  );

  return {
    data: reply?.body as Data | undefined,
    error,
    isLoading: isActive && !reply && !error,
    refresh,
  };
}
