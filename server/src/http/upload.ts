import type {FastifyRequest} from 'fastify';

import {unreadable} from './failures';
import {invalid, tooLarge} from './refusals';

export interface Upload {
  name: string;
  bytes: Buffer;
  /** The form's text fields that came before the file. */
  fields: Record<string, string>;
}

export async function readUpload(
  request: FastifyRequest,
  maxMegabytes: number,
): Promise<Upload> {
  const fileSize = maxMegabytes * 1024 * 1024;
  const overLimit = tooLarge({
    fr: `Ce fichier dépasse ${maxMegabytes} Mo.`,
    en: `This file is over ${maxMegabytes} MB.`,
  });
  const refuse = (error: {code?: string}): never => {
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
  const bytes = await file.toBuffer().catch(refuse);
  const fields = Object.values(file.fields)
    .flat()
    .flatMap(part =>
      part?.type === 'field' ? [[part.fieldname, String(part.value)]] : [],
    );
  return {name: file.filename, bytes, fields: Object.fromEntries(fields)};
}
