import {entryTopic} from '@village/contract/notifications/topics';

import {useTopic} from './useTopic';

export function useFollow(entry: {village: string; id: string}) {
  const [isFollowing, setFollowing] = useTopic(entryTopic(entry));
  return {isFollowing, toggle: () => setFollowing(!isFollowing)};
}
