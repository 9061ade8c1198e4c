import {useEffect} from 'react';
import {AppState} from 'react-native';

import {followedVillages, useHomeSlug} from '../../common/homeVillage';
import {usePreference} from '../../common/preferences';
import {useIsOffline} from '../../common/useIsOffline';
import {prefetch} from '../../services/api/prefetch';

/** One at a time, the numbers first, so as not to crowd the screen's own reads on a poor signal. */
const WORTH_SAVING = [
  'GET /villages/:slug/numbers',
  'GET /villages/:slug',
  'GET /villages/:slug/entries',
  'GET /villages/:slug/home',
  'GET /villages/:slug/events',
  'GET /villages/:slug/announcements',
  'GET /villages/:slug/lostfound',
  'GET /villages/:slug/deals',
  'GET /villages/:slug/polls',
] as const;

async function save(slugs: string[]): Promise<void> {
  for (const slug of slugs) {
    for (const route of WORTH_SAVING) {
      await prefetch(route, {params: {slug}});
    }
  }
}

/** Keeps the home village and the followed ones readable offline without their being visited. */
export function OfflineVillagesEffect(): null {
  const home = useHomeSlug();
  const [followed] = usePreference(followedVillages);
  const isOffline = useIsOffline();
  // As text, so that the same villages in a new array are not saved a second time.
  const slugs = home && [...new Set([home, ...followed])].join();

  useEffect(() => {
    if (!slugs || isOffline) {
      return;
    }
    save(slugs.split(','));
    // A phone keeps the app for days, while the pharmacy on duty changes.
    const waking = AppState.addEventListener('change', state => {
      if (state === 'active') {
        save(slugs.split(','));
      }
    });
    return () => waking.remove();
  }, [slugs, isOffline]);

  return null;
}
