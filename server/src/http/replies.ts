import {createHash} from 'node:crypto';
import {promisify} from 'node:util';
import {gzip} from 'node:zlib';

import type {FastifyReply, FastifyRequest} from 'fastify';

const WORTH_COMPRESSING = 1024;
const JSON_TYPE = 'application/json; charset=utf-8';
const CACHE_CONTROL = {
  public: 'public, no-cache',
  // A phone's or a browser's own cache would keep it on disk after sign-out.
  private: 'private, no-store',
};

export type Audience = keyof typeof CACHE_CONTROL;

/** A reply as bytes, to be sent any number of times: a photo, a calendar, a PDF, some JSON. */
export class FileReply {
  /** Of the content, so that a change elsewhere in the village costs a phone no download. */
  readonly etag: string;
  readonly compresses: boolean;
  private zipping?: Promise<Buffer>;

  constructor(
    readonly type: string,
    readonly bytes: Buffer,
    /** Added to the usual headers, or in their place. */
    readonly headers: Record<string, string> = {},
  ) {
    this.etag = `W/"${createHash('sha1').update(bytes).digest('base64url')}"`;
    this.compresses =
      bytes.length > WORTH_COMPRESSING && /^text\/|json/.test(type);
  }

  /** Made on first need: most requests that ask again end in a 304. */
  gzipped(): Promise<Buffer> {
    return (this.zipping ??= promisify(gzip)(this.bytes));
  }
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

const written = new WeakMap<object, FileReply>();

/** A handler's result as bytes: JSON, unless it is a file already. The same object is written once. */
export function toFile(result: object): FileReply {
  if (result instanceof FileReply) {
    return result;
  }
  const file =
    written.get(result) ??
    new FileReply(JSON_TYPE, Buffer.from(JSON.stringify(result)));
  written.set(result, file);
  return file;
}

/**
 * Sets the reply's status and headers, and gives the body for the handler to
 * return. Returning the reply instead makes Fastify watch each one to its end.
 */
export function bodyFor(
  request: FastifyRequest,
  reply: FastifyReply,
  file: FileReply,
  audience: Audience,
): Buffer | Promise<Buffer> | undefined {
  reply
    .header('content-type', file.type)
    .header('cache-control', CACHE_CONTROL[audience])
    .header('x-content-type-options', 'nosniff')
    .header('vary', 'accept-encoding, authorization')
    .header('etag', file.etag)
    .headers(file.headers);
  if (
    reply.statusCode === 200 &&
    request.method === 'GET' &&
    request.headers['if-none-match']?.includes(file.etag)
  ) {
    reply.code(304);
    return undefined;
  }
  if (file.compresses && request.headers['accept-encoding']?.includes('gzip')) {
    reply.header('content-encoding', 'gzip');
    return file.gzipped();
  }
  return file.bytes;
}
