import {splitRoute, type ReplyOf, type RouteName} from '@village/contract/api';
import type {AxiosRequestConfig} from 'axios';

import {refreshReads} from '../../redux/refreshReads';
import {http} from './client';
import {
  fillPath,
  type Address,
  type AnyAddress,
  type Last,
  type WithBody,
} from './urls';

export interface CallOptions {
  /** For a write that changes nothing on screen: no read is refreshed. */
  quiet?: boolean;
}

export type AnyCall = AnyAddress & CallOptions & {body?: unknown};

/** The untyped call under `callApi`, `useWrite` and `uploadFile`. */
export async function request<Name extends RouteName>(
  route: Name,
  {body, quiet, ...address}: AnyCall = {},
  config?: AxiosRequestConfig,
): Promise<ReplyOf<Name>> {
  const {method, path} = splitRoute(route);
  const {data} = await http.request({
    method,
    url: fillPath(route, address),
    data: body,
    anonymous: path.startsWith('/auth/'),
    // Axios would call an empty body a form, which the server refuses.
    headers: body === undefined ? {'Content-Type': false} : undefined,
    ...config,
  });
  if (method !== 'GET' && !quiet) {
    refreshReads();
  }
  return data;
}

/** One call, with no saved copy and no toast. It rejects with an `ApiError`. */
export function callApi<Name extends RouteName>(
  route: Name,
  ...[call]: Last<Address<Name> & WithBody<Name> & CallOptions>
): Promise<ReplyOf<Name>> {
  return request(route, call);
}
