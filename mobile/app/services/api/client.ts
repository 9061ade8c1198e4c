import {API_PREFIX} from '@village/contract/api';
import axios, {type AxiosError, type InternalAxiosRequestConfig} from 'axios';

import {serverUrl} from '../../config';
import {currentLanguage} from '../../locales/i18n';
import {reachabilityChanged} from '../../redux/connectionSlice';
import {store} from '../../redux/store';
import {reportFailedCall} from '../crashReports/crashReports';
import {ApiError, ownError, toApiError} from './ApiError';
import {accessTokenFrom, renewAccessToken, type Renew} from './sessionTokens';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Sends no token, and takes a 401 as the answer. */
    anonymous?: boolean;
    isSecondTry?: boolean;
    /** Who was signed in when the call was made. */
    madeBy?: string;
    sentAt?: number;
  }
}

export const TIMEOUT_MS = 15_000;

/** The one client. It rejects with an `ApiError`. */
export const http = axios.create({
  baseURL: serverUrl + API_PREFIX,
  timeout: TIMEOUT_MS,
  transitional: {clarifyTimeoutError: true},
  validateStatus: status => status < 300 || status === 304,
});

const renew: Renew = async refreshToken =>
  (await http.post('/auth/refresh', {refreshToken}, {anonymous: true})).data;

/** The token to send now, or null for a guest. */
export function freshAccessToken(): Promise<string | null> {
  return accessTokenFrom(renew);
}

const userId = () => store.getState().account.user?.id;

function noteReachable(reachable: boolean): void {
  if (store.getState().connection.isOffline === reachable) {
    store.dispatch(reachabilityChanged(reachable));
  }
}

function sentToken({headers}: InternalAxiosRequestConfig): string | undefined {
  return headers.get('Authorization')?.toString().replace('Bearer ', '');
}

async function recover(cause: AxiosError | ApiError) {
  if (cause instanceof ApiError || !cause.config) {
    throw toApiError(cause);
  }
  const {config, response} = cause;
  const error = toApiError(cause);
  const wasOffline = store.getState().connection.isOffline;
  noteReachable(!error.isUnreachable);

  const token = sentToken(config);
  if (error.status === 401 && token && !config.isSecondTry) {
    if (await renewAccessToken(renew, token)) {
      return http.request({...config, isSecondTry: true});
    }
  }
  const status = response?.status ?? 0;
  if (!wasOffline && (error.code === 'timeout' || status >= 500)) {
    reportFailedCall({
      method: config.method?.toUpperCase() ?? 'GET',
      path: config.url ?? '',
      status: response?.status,
    });
  }
  throw error;
}

http.interceptors.request.use(async config => {
  config.madeBy ??= userId();
  const token = config.anonymous ? null : await freshAccessToken();
  // A refresh can bring the account that has since signed in from another tab.
  if (token && config.madeBy && config.madeBy !== userId()) {
    throw ownError('unexpected');
  }
  config.headers.set('Accept-Language', currentLanguage());
  config.headers.set('Authorization', token && `Bearer ${token}`);
  config.sentAt = Date.now();
  return config;
});

http.interceptors.response.use(response => {
  noteReachable(true);
  return response;
}, recover);
