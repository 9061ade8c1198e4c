import type {MultipartFile} from '@fastify/multipart';
import type {FastifyRequest} from 'fastify';

import {unreadable} from './failures';
import {invalid, tooLarge} from './refusals';

export interface Upload {
  name: string;
  bytes: Buffer;
  /** The form's text fields that came before the file. */
  fields: Record<string, string>;
}

/** Hands the request's file to `take`, which must read it to its end. */
export async function receiveUpload<Taken>(
  request: FastifyRequest,
  maxMegabytes: number,
  take: (file: MultipartFile) => Promise<Taken>,
): Promise<Taken> {
  const fileSize = maxMegabytes * 1024 * 1024;
  const overLimit = tooLarge({
    fr: `Ce fichier dépasse ${maxMegabytes} Mo.`,
    en: `This file is over ${maxMegabytes} MB.`,
  });
  const refuse = (error: {code?: string}): never => {
    // Left unread, the rest of the body would block its connection.
    request.raw.resume();
    throw error.code === 'FST_REQ_FILE_TOO_LARGE' ? overLimit : unreadable();
  };
  // The margin is for the form's own lines and text fields.
  if (Number(request.headers['content-length']) > fileSize + 1024 * 1024) {
    throw overLimit;
  }
  const file = request.isMultipart()
    ? await request
        .file({limits: {fileSize, files: 1, fields: 10}})
        .catch(refuse)
    : undefined;
  if (!file) {
    throw invalid('file', {fr: 'Joignez un fichier.', en: 'Attach a file.'});
  }
  const taken = await take(file).catch(refuse);
  if (file.file.truncated) {
    throw overLimit;
  }
  return taken;
}

export async function readUpload(
  request: FastifyRequest,
  maxMegabytes: number,
): Promise<Upload> {
  const [file, bytes] = await receiveUpload(
    request,
    maxMegabytes,
    async part => [part, await part.toBuffer()] as const,
  );
  const fields = Object.values(file.fields)
    .flat()
    .flatMap(part =>
      part?.type === 'field' ? [[part.fieldname, String(part.value)]] : [],
    );
  return {name: file.filename, bytes, fields: Object.fromEntries(fields)};
}
