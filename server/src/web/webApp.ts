import {readFile} from 'node:fs/promises';
import {join, sep} from 'node:path';

import type {FastifyInstance} from 'fastify';

import type {Context} from '../context';
import {notFound} from '../http/refusals';
import {FileReply, bodyFor} from '../http/replies';
import type {Settings} from '../settings';
import {requireVillage} from '../villages/store';
import {headOf, manifestOf} from './head';
import {originOf} from './origin';
import {describePath} from './previews';

function pageHeaders({sentryDsn}: Settings): Record<string, string> {
  const policy = [
    "default-src 'self'",
    // react-native-web writes its styles at run time.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data: blob:",
    `connect-src 'self' data: blob: ${sentryDsn ? new URL(sentryDsn).origin : ''}`,
    "object-src 'none'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ];
  return {
    'content-security-policy': policy.join('; '),
    'referrer-policy': 'same-origin',
  };
}

/** Serves the browser build: its files, and its page for every link of the app. */
export async function serveWebApp(
  app: FastifyInstance,
  context: Context,
): Promise<void> {
  const {settings} = context;

  await app.register(import('@fastify/static'), {
    root: settings.webDir,
    wildcard: false,
    index: false,
    globIgnore: ['index.html', '**/*.br', '**/*.gz'],
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, file) {
      const isHashed = file.startsWith(join(settings.webDir, 'assets') + sep);
      response.setHeader(
        'cache-control',
        isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
      response.setHeader('vary', 'accept-encoding');
    },
  });

  app.get<{Params: {slug: string}}>(
    '/:slug(^[\\w-]+$)/manifest.webmanifest',
    async (request, reply) => {
      const village = await requireVillage(context, request.params.slug);
      return reply.type('application/manifest+json').send(manifestOf(village));
    },
  );

  let page: string | undefined;
  app.setNotFoundHandler(async (request, reply) => {
    const isRead = request.method === 'GET' || request.method === 'HEAD';
    if (!isRead || /^\/(api\/|assets\/|\.well-known\/)/.test(request.url)) {
      throw notFound();
    }
    page ??= await readFile(join(settings.webDir, 'index.html'), 'utf8');
    // With the database down the app still opens, and shows what it has saved.
    const described = await describePath(context, request.url).catch(
      () => undefined,
    );
    const head = headOf({
      settings,
      origin: originOf(settings, request),
      path: request.url,
      ...described,
    });
    const html = Buffer.from(page.replace('<!--head-->', () => head));
    const file = new FileReply(
      'text/html; charset=utf-8',
      html,
      pageHeaders(settings),
    );
    return bodyFor(request, reply.code(200), file, 'private');
  });
}
