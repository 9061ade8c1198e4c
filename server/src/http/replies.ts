import {createHash} from 'node:crypto';
import {promisify} from 'node:util';
import {gzip} from 'node:zlib';

import type {FastifyReply, FastifyRequest} from 'fastify';

const WORTH_COMPRESSING = 1024;
const JSON_TYPE = 'application/json; charset=utf-8';

/** A reply that is not JSON: a photo, a calendar, a PDF, a spreadsheet. */
export class FileReply {
  constructor(
    readonly type: string,
    readonly bytes: Buffer,
    /** Added to the usual headers, or in their place. */
    readonly headers: Record<string, string> = {},
  ) {}
}

/** The header that names a file. Anything but plain letters and digits becomes a hyphen. */
export function fileName(
  name: string,
  disposition: 'inline' | 'attachment' = 'attachment',
) {
  return {
    'content-disposition': `${disposition}; filename="${name.replace(/[^\w.]+/g, '-')}"`,
  };
}

/** A reply's bytes and headers, ready to be sent any number of times. */
export interface ReadyReply {
  etag: string;
  headers: Record<string, string>;
  plain: Buffer;
  gzipped?: Buffer;
}

export async function makeReady(
  result: unknown,
  audience: 'public' | 'private',
): Promise<ReadyReply> {
  const {type, bytes, headers} =
    result instanceof FileReply
      ? result
      : new FileReply(JSON_TYPE, Buffer.from(JSON.stringify(result)));
  // Of the content, so that a change elsewhere in the village costs a phone no download.
  const etag = `W/"${createHash('sha1').update(bytes).digest('base64url')}"`;
  const compresses =
    bytes.length > WORTH_COMPRESSING && /^text\/|json/.test(type);
  return {
    etag,
    plain: bytes,
    gzipped: compresses ? await promisify(gzip)(bytes) : undefined,
    headers: {
      'content-type': type,
      'cache-control': `${audience}, no-cache`,
      'x-content-type-options': 'nosniff',
      vary: 'accept-encoding, authorization',
      etag,
      ...headers,
    },
  };
}

export function sendReady(
  request: FastifyRequest,
  reply: FastifyReply,
  ready: ReadyReply,
): FastifyReply {
  reply.headers(ready.headers);
  if (
    reply.statusCode === 200 &&
    request.method === 'GET' &&
    request.headers['if-none-match']?.includes(ready.etag)
  ) {
    return reply.code(304).send();
  }
  if (ready.gzipped && request.headers['accept-encoding']?.includes('gzip')) {
    return reply.header('content-encoding', 'gzip').send(ready.gzipped);
  }
  return reply.send(ready.plain);
}
