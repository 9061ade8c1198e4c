import type {ErrorBody} from '@village/contract/api';
import {isAxiosError, isCancel, type AxiosError} from 'axios';

import {useCommonTexts} from '../../locales/common';

/** A failed call, with a message fit to show. */
export class ApiError extends Error {
  /** 0 when the server gave no reply. */
  readonly status: number;
  readonly code: string;
  readonly fields?: Record<string, string>;

  constructor(status: number, {code, message, fields}: ErrorBody) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }

  get isUnreachable(): boolean {
    return this.code === 'unreachable' || this.code === 'timeout';
  }

  /** The reader may not, or no longer, see what was asked for. */
  get isGone(): boolean {
    return this.status === 403 || this.status === 404;
  }
}

const GATEWAY_FAULTS = [502, 503, 504];

export function ownError(code: 'unreachable' | 'timeout' | 'unexpected') {
  return new ApiError(0, {code, message: useCommonTexts.t(code)});
}

/** Android reports its own timeout as a network fault, so the clock tells. */
function hasTimedOut({code, config}: AxiosError): boolean {
  const {timeout, sentAt = Infinity} = config ?? {};
  return code === 'ETIMEDOUT' || (!!timeout && Date.now() - sentAt >= timeout);
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // The only calls that are ever cancelled are uploads that have stalled.
  if (isCancel(error)) {
    return ownError('timeout');
  }
  if (!isAxiosError<Partial<ErrorBody> | undefined>(error)) {
    return ownError('unexpected');
  }
  if (!error.response?.status) {
    return ownError(hasTimedOut(error) ? 'timeout' : 'unreachable');
  }
  const {status, data} = error.response;
  if (data?.code && data.message) {
    return new ApiError(status, data as ErrorBody);
  }
  // Without our error body, it is a proxy that answers in the server's place.
  return ownError(
    GATEWAY_FAULTS.includes(status) ? 'unreachable' : 'unexpected',
  );
}
