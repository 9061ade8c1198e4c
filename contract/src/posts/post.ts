import type {Instant, Page, PageQuery} from '../api';
import type {Classified} from '../classifieds/classified';
import type {LostFound} from '../lostfound/report';

export const POST_RULES = {
  lostfound: {path: 'lostfound', lifeDays: 60, quota: 5, maxPhotos: 3},
  classified: {path: 'classifieds', lifeDays: 30, quota: 10, maxPhotos: 5},
} as const;

export type PostType = keyof typeof POST_RULES;
export type ContactMode = 'message' | 'phone';

/** What a resident puts on the noticeboard. */
export type Post = LostFound | Classified;

export interface PostFields {
  title: string;
  description: string;
  photos: string[];
  contactMode: ContactMode;
  /** Kept in phone mode only, and public only while the post is current. */
  phone: string | null;
}

export interface PostBase extends PostFields {
  id: string;
  /** The village's slug. */
  village: string;
  ownerId: string;
  createdAt: Instant;
  expiresAt: Instant;
}

export interface PostInput extends Partial<PostFields> {
  title: string;
  description: string;
  /** A request repeated with the same id saves over its first post. */
  requestId?: string;
}

export interface PostQuery extends PageQuery {
  q?: string;
}

type Collection<Type extends PostType> =
  `/villages/:slug/${(typeof POST_RULES)[Type]['path']}`;

/** The routes that both types of post have. */
export type PostRoutes<Item extends Post, Input, Query> = Record<
  `GET ${Collection<Item['type']>}`,
  {query: Query; reply: Page<Item>}
> &
  Record<`POST ${Collection<Item['type']>}`, {body: Input; reply: Item}> &
  Record<`GET ${Collection<Item['type']>}/:id`, {reply: Item}> &
  Record<
    `PATCH ${Collection<Item['type']>}/:id`,
    {body: Partial<Input & Pick<Item, 'status'>>; reply: Item}
  > &
  Record<`DELETE ${Collection<Item['type']>}/:id`, {reply: void}> &
  Record<`POST ${Collection<Item['type']>}/:id/renew`, {reply: Item}>;

export function collectionOf<Type extends PostType>(
  type: Type,
): Collection<Type> {
  return `/villages/:slug/${POST_RULES[type].path as (typeof POST_RULES)[Type]['path']}`;
}

export type OwnPost = Post & {villageName: string};

declare module '../api' {
  interface Routes {
    'GET /me/posts': {query: PageQuery; reply: Page<OwnPost>};
  }
}
