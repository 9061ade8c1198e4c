import {languageOf} from '@village/contract/language';
import type {FastifyReply, FastifyRequest} from 'fastify';

import {logFailure} from '../log';
import {Refusal, notFound, tooLarge} from './refusals';

const DISK_FULL = /^(SQLITE_FULL|SQLITE_IOERR|ENOSPC|EDQUOT|53100)/;
const DATABASE_DOWN =
  /^(ECONN|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_AGAIN|SQLITE_BUSY|08|53300|57P)/;

export function unreadable(): Refusal {
  return new Refusal(422, 'unreadable', {
    fr: 'Cette demande est illisible.',
    en: 'This request cannot be read.',
  });
}

export function refusalFor(
  error: Error & {code?: string; statusCode?: number},
): Refusal {
  const {code = '', statusCode = 500} = error;
  if (statusCode === 413) {
    return tooLarge({
      fr: 'Cet envoi est trop volumineux.',
      en: 'This is too large to send.',
    });
  }
  if (statusCode < 500) {
    return statusCode === 404 ? notFound() : unreadable();
  }
  if (DISK_FULL.test(code)) {
    return new Refusal(507, 'storage_full', {
      fr: 'Le serveur n’a plus de place : rien n’a été enregistré. Réessayez plus tard.',
      en: 'The server is out of space, so nothing was saved. Try again later.',
    });
  }
  // pg reports a lost or overdue connection with no code.
  if (
    DATABASE_DOWN.test(code) ||
    /connection (terminated|error)|when trying to connect/i.test(error.message)
  ) {
    return new Refusal(503, 'database_unavailable', {
      fr: 'La base de données ne répond pas. Réessayez dans un instant.',
      en: 'The database is not answering. Try again in a moment.',
    });
  }
  return new Refusal(500, 'server_error', {
    fr: 'Le serveur a rencontré un problème. Réessayez.',
    en: 'The server ran into a problem. Try again.',
  });
}

export function sendFailure(
  error: Error,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = error instanceof Refusal ? error : refusalFor(error);
  if (refusal.status >= 500) {
    // The route's pattern, not its address, which may hold a token.
    logFailure(`${request.method} ${request.routeOptions.url}`, error);
  }
  reply
    .code(refusal.status)
    .header('cache-control', 'no-store')
    .send(refusal.body(languageOf(request.headers['accept-language'])));
}
