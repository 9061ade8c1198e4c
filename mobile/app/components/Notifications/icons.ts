import type {TargetType} from '@village/contract/notifications/target';
import type {TopicKind} from '@village/contract/notifications/topics';

import type {IconName} from '../../ui/Icon';

export const TOPIC_ICONS: Record<TopicKind, IconName> = {
  alerts: 'alert-outline',
  lostfound: 'paw',
  events: 'calendar-outline',
  deals: 'tag-outline',
};

export const TARGET_ICONS: Record<TargetType, IconName> = {
  village: 'home-group',
  entry: 'storefront-outline',
  event: TOPIC_ICONS.events,
  announcement: 'bullhorn-outline',
  deal: TOPIC_ICONS.deals,
  poll: 'poll',
  lostfound: TOPIC_ICONS.lostfound,
  classified: 'newspaper-variant-outline',
  conversation: 'message-text-outline',
  queue: 'inbox-outline',
};
