import {
  followedSlugs,
  switchVillage,
} from '@village/contract/notifications/choices';
import {useMemo} from 'react';

import {choose, useChoices} from './choices';

/** The other villages whose alerts and events this device gets. */
export function useFollowedVillages() {
  const choices = useChoices();
  return useMemo(() => {
    const slugs = followedSlugs(choices);
    const isFollowing = (slug: string) => slugs.includes(slug);
    return {
      slugs,
      isFollowing,
      toggle: (slug: string) =>
        choose(latest => switchVillage(latest, slug, !isFollowing(slug))),
    };
  }, [choices]);
}
