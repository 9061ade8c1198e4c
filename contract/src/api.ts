export const API_PREFIX = '/api/v1';

/** ISO 8601 with an offset. The server stores and sends UTC. */
export type Instant = string;

/** `YYYY-MM-DD`, on the village's calendar. */
export type Day = string;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface PageQuery {
  cursor?: string;
}

/** `nearby` adds what the village's neighbours hold. */
export interface ScopeQuery {
  scope?: 'village' | 'nearby';
}

export interface ErrorBody {
  code: string;
  message: string;
  /** A message for each refused field, by its dotted path. */
  fields?: Record<string, string>;
}

/**
 * Every route of the API, as `'METHOD /path': {query?, body?, reply}`. Each
 * feature adds its own to this interface, which then types both the server's
 * handlers and the app's calls.
 */
export interface Routes {
  'GET /health': {reply: {status: 'ok'}};
  'GET /openapi.json': {reply: object};
  'POST /villages/:slug/photos': {reply: {url: string}};
  'GET /photos/:id': {
    query: {size?: 'thumb'; until?: string; signature?: string};
    reply: Uint8Array;
  };
}

export type RouteName = keyof Routes;
export type ReadRoute = Extract<RouteName, `GET ${string}`>;
export type WriteRoute = Exclude<RouteName, ReadRoute>;

export type ReplyOf<Name extends RouteName> = Routes[Name]['reply'];

export type BodyOf<Name extends RouteName> = Routes[Name] extends {
  body: infer Body;
}
  ? Body
  : undefined;

export type QueryOf<Name extends RouteName> = Routes[Name] extends {
  query: infer Query;
}
  ? Query
  : undefined;

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<Name extends RouteName> = Record<ParamNames<Name>, string>;

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export function splitRoute(name: RouteName): {method: Method; path: string} {
  const [method, path] = name.split(' ') as [Method, string];
  return {method, path};
}
