import {
  API_PREFIX,
  splitRoute,
  type BodyOf,
  type ParamsOf,
  type QueryOf,
  type RouteName,
} from '@village/contract/api';

import {serverUrl} from '../../config';

/** `{params}`, which may be left out when none of them is required. */
type WithParams<Params> = object extends Params
  ? {params?: Params}
  : {params: Params};

export type Address<Name extends RouteName> = WithParams<ParamsOf<Name>> & {
  query?: QueryOf<Name>;
};

/** An address whose village is the screen's unless it names another. */
export type ScreenAddress<Name extends RouteName> = WithParams<
  Omit<ParamsOf<Name>, 'slug'> & {slug?: string}
> & {query?: QueryOf<Name>};

export type WithBody<Name extends RouteName> =
  undefined extends BodyOf<Name> ? {body?: BodyOf<Name>} : {body: BodyOf<Name>};

/** The last argument of a function, optional when all of it is. */
export type Last<Options> = object extends Options
  ? [options?: Options]
  : [options: Options];

export interface AnyAddress {
  params?: object;
  query?: unknown;
}

/** The path under the API's prefix. Equal addresses give equal paths. */
export function fillPath(
  route: RouteName,
  {params, query}: AnyAddress = {},
  slug?: string,
): string {
  const values: Record<string, string | undefined> = {...params};
  values.slug ??= slug;
  const path = splitRoute(route).path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(values[name] ?? ''),
  );
  const search = Object.entries(query ?? {})
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .sort()
    .join('&');
  return search ? `${path}?${search}` : path;
}

/** For what another app opens, such as a PDF or a calendar file. */
export function apiUrl<Name extends RouteName>(
  route: Name,
  ...[address]: Last<Address<Name>>
): string {
  return webUrl(API_PREFIX + fillPath(route, address));
}

/** The link to share for a path of the app. */
export function webUrl(path: string): string {
  return serverUrl + path;
}
