import type {Instant, Page, PageQuery} from '../api';

export const REPORTERS_TO_HIDE = 3;

export const ITEM_TYPES = [
  'lostfound',
  'classified',
  'deal',
  'event',
  'announcement',
  'message',
] as const;

export type ItemType = (typeof ITEM_TYPES)[number];

export interface ItemKey {
  itemType: ItemType;
  itemId: string;
}

export interface ReportInput extends ItemKey {
  /** A key of `REASONS`, or the reporter's own words. */
  reason: string;
}

export interface Report extends ReportInput {
  id: string;
  village: string;
  /** Null once that account is deleted. */
  reporterId: string | null;
  createdAt: Instant;
  resolved: boolean;
}

/** What the operator is shown of a reported or hidden item. */
export interface ReviewedItem {
  /** Empty for a message. */
  title: string;
  text: string;
  photos: string[];
  hidden: boolean;
  author: {id: string; displayName: string; barred: boolean} | null;
}

export interface QueuedReport extends Report {
  item: ReviewedItem;
}

export interface HiddenItem extends ItemKey {
  id: string;
  village: string;
  /** What its author was told. */
  reason: string | null;
  createdAt: Instant;
  item: ReviewedItem;
}

/** Closes every report on the item, which stays as it is unless `hidden` is given. */
export interface Decision {
  resolved?: true;
  hidden?: boolean;
  /** Told to the author of an item being hidden. */
  reason?: string;
}

declare module '../api' {
  interface Routes {
    'POST /villages/:slug/reports': {body: ReportInput; reply: Report};
    'GET /villages/:slug/reports': {
      query: PageQuery;
      reply: Page<QueuedReport>;
    };
    'GET /villages/:slug/reports/:id': {reply: QueuedReport};
    'PATCH /villages/:slug/reports/:id': {body: Decision; reply: QueuedReport};
    'DELETE /villages/:slug/reports/:id': {reply: void};
    'GET /villages/:slug/hidden-items': {
      query: PageQuery;
      reply: Page<HiddenItem>;
    };
    'GET /villages/:slug/hidden-items/:itemType/:itemId': {
      reply: Pick<HiddenItem, 'reason'>;
    };
    'PUT /villages/:slug/hidden-items/:itemType/:itemId': {
      body: Pick<Decision, 'reason'>;
      reply: void;
    };
    'DELETE /villages/:slug/hidden-items/:itemType/:itemId': {reply: void};
  }
}
