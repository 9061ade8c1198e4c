import type {PostBase, PostInput, PostQuery, PostRoutes} from '../posts/post';

export const MAX_PRICE_CENTS = 10_000_000;

export interface Classified extends PostBase {
  type: 'classified';
  status: 'active' | 'hidden' | 'expired';
  /** One of `AD_CATEGORIES`, or else as it was typed. */
  category: string;
  priceCents: number | null;
}

export interface ClassifiedInput extends PostInput {
  category: string;
  priceCents?: number | null;
}

export interface ClassifiedQuery extends PostQuery {
  category?: string;
}

type ClassifiedRoutes = PostRoutes<
  Classified,
  ClassifiedInput,
  ClassifiedQuery
>;

declare module '../api' {
  interface Routes extends ClassifiedRoutes {}
}
