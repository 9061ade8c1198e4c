import type {FastifyInstance} from 'fastify';

import type {Context} from '../context';
import {features} from '../features';
import {serveWebApp} from '../web/webApp';
import {Api} from './api';
import {sendFailure, unreadable} from './failures';

const JSON_BODY_LIMIT = 256 * 1024;

function acceptJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, text, done) => {
      if (/(?<!\\)(?:\\\\)*\\u0000/.test(text)) {
        done(unreadable());
      } else if (text === '') {
        done(null, undefined);
      } else {
        parse(request, text, done);
      }
    },
  );
}

export async function buildServer(context: Context): Promise<Api> {
  // Loaded here, so that the commands that serve nothing start without it.
  const {default: Fastify} = await import('fastify');
  const app = Fastify({
    bodyLimit: JSON_BODY_LIMIT,
    trustProxy: context.settings.trustProxy,
    // Long enough for a photo on a poor signal.
    requestTimeout: 300_000,
    frameworkErrors: (_error, request, reply) =>
      sendFailure(unreadable(), request, reply),
  });
  app.setErrorHandler<Error>(sendFailure);
  acceptJson(app);
  await app.register(import('@fastify/jwt'), {secret: context.secret.value});
  await app.register(import('@fastify/multipart'));

  const api = new Api(app, context);
  for (const feature of features) {
    feature.routes?.(api, context);
  }
  await serveWebApp(app, context);
  return api;
}
