import type {ReplyOf} from '@village/contract/api';

/** Where the picker finds the items of each type of target. */
export const TARGET_LISTS = {
  entry: 'GET /villages/:slug/entries',
  deal: 'GET /villages/:slug/deals',
  poll: 'GET /villages/:slug/polls',
  lostfound: 'GET /villages/:slug/lostfound',
} as const;

export type ListedType = keyof typeof TARGET_LISTS;

export const LISTED_TYPES = Object.keys(TARGET_LISTS) as ListedType[];

export type ListedItem = ReplyOf<
  (typeof TARGET_LISTS)[ListedType]
>['items'][number];

export function labelOf(item: ListedItem): string {
  if ('question' in item) {
    return item.question;
  }
  return 'title' in item ? item.title : item.name;
}
