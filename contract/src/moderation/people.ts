import type {Instant, Page} from '../api';

/** An account that a user blocked, or that an operator barred. */
export interface ListedPerson {
  id: string;
  displayName: string;
  since: Instant;
}

declare module '../api' {
  interface Routes {
    'GET /me/blocks': {reply: Page<ListedPerson>};
    'PUT /me/blocks/:userId': {reply: void};
    'DELETE /me/blocks/:userId': {reply: void};
    'GET /villages/:slug/bars': {reply: Page<ListedPerson>};
    'PUT /villages/:slug/bars/:userId': {reply: void};
    'DELETE /villages/:slug/bars/:userId': {reply: void};
  }
}
