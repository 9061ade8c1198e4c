import type {Day, Page, PageQuery} from '../api';
import type {CategoryId} from '../directory/categories';

export interface DealFields {
  entryId: string;
  title: string;
  conditions: string;
  code: string | null;
  validFrom: Day;
  validTo: Day;
}

export interface DealInput extends DealFields {
  /** Asks for a push, which goes out only for a deal that is valid today. */
  push?: boolean;
}

export interface Deal extends DealFields {
  id: string;
  village: string;
  entryName: string;
  entryCategory: CategoryId;
  entryLogoUrl: string | null;
  /** `code` itself is given only in a signed-in user's detail. */
  hasCode: boolean;
  pushSent: boolean;
  status: 'published' | 'hidden';
}

export interface DealQuery extends PageQuery {
  entryId?: string;
}

/** Both of its dates are included. */
export function isValidOn(
  {validFrom, validTo}: Pick<Deal, 'validFrom' | 'validTo'>,
  day: Day,
): boolean {
  return validFrom <= day && day <= validTo;
}

declare module '../api' {
  interface Routes {
    'GET /villages/:slug/deals': {query: DealQuery; reply: Page<Deal>};
    'POST /villages/:slug/deals': {body: DealInput; reply: Deal};
    'GET /villages/:slug/deals/:id': {reply: Deal};
    'PATCH /villages/:slug/deals/:id': {body: Partial<DealInput>; reply: Deal};
    'DELETE /villages/:slug/deals/:id': {reply: void};
    'GET /villages/:slug/managed-deals': {query: DealQuery; reply: Page<Deal>};
  }
}
