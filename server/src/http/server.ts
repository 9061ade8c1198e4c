import jwt from '@fastify/jwt';
import multipart from '@fastify/multipart';
import Fastify, {type FastifyInstance} from 'fastify';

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
  await app.register(jwt, {secret: context.secret.value});
  await app.register(multipart);

  const api = new Api(app, context);
  for (const feature of features) {
    feature.routes?.(api, context);
  }
  await serveWebApp(app, context);
  return api;
}
