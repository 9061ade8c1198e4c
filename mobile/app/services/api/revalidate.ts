import {refreshReads} from '../../redux/refreshReads';
import {store} from '../../redux/store';
import type {SavedReply} from '../storage/savedReplies';
import {ownError, toApiError, type ApiError} from './ApiError';
import {http} from './client';
import {copyOf, dropCopy, prepareCopy} from './copies';
import {showFailure} from './showFailure';

export interface Source {
  url: string;
  save: boolean;
}

/** The best reply at hand, and why it is not a fresh one, if it is not. */
export interface Outcome {
  reply?: SavedReply;
  error?: ApiError;
}

async function ask(url: string, copy?: SavedReply): Promise<SavedReply> {
  const {status, data, headers} = await http.get(url, {
    headers: {'If-None-Match': copy?.etag},
  });
  const savedAt = Date.now();
  if (status === 304 && copy) {
    return {...copy, savedAt};
  }
  // A Wi-Fi sign-in page, or a reply cut short.
  if (typeof data !== 'object') {
    throw ownError('unreachable');
  }
  return {
    body: data,
    etag: headers.etag ?? null,
    savedAt,
    personal: /private|no-store/.test(String(headers['cache-control'])),
  };
}

/** Checks the saved copy of a GET against the server. It never rejects. */
export async function revalidate({url, save}: Source): Promise<Outcome> {
  const keep = prepareCopy(url, {save});
  const wasOffline = store.getState().connection.isOffline;
  const copy = await copyOf(url);
  try {
    const reply = await ask(url, copy);
    keep(reply);
    return {reply};
  } catch (cause) {
    const error = toApiError(cause);
    if (error.isGone) {
      dropCopy(url);
      return {error};
    }
    if (error.status >= 500 || (error.code === 'timeout' && !wasOffline)) {
      showFailure(error, refreshReads);
    }
    return {reply: copy, error};
  }
}
