import {useEffect} from 'react';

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
    if (slugs && !isOffline) {
      save(slugs.split(','));
    }
  }, [slugs, isOffline]);

  return null;
}
