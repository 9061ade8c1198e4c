import type {ReplyOf} from '@village/contract/api';
import type {PushTargetType} from '@village/contract/notifications/target';

/** Where the picker finds the items of each type of target. */
export const TARGET_LISTS = {
  event: 'GET /villages/:slug/events',
  announcement: 'GET /villages/:slug/announcements',
  entry: 'GET /villages/:slug/entries',
  deal: 'GET /villages/:slug/deals',
  poll: 'GET /villages/:slug/polls',
  lostfound: 'GET /villages/:slug/lostfound',
} as const;

export type ListedItem = ReplyOf<
  (typeof TARGET_LISTS)[PushTargetType]
>['items'][number];

export function labelOf(item: ListedItem): string {
  if ('question' in item) {
    return item.question;
  }
  return 'title' in item ? item.title : item.name;
}
