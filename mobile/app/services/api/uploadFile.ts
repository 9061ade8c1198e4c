import type {ReplyOf, WriteRoute} from '@village/contract/api';

import {appendFile} from '../device/formPart';
import type {LocalFile} from '../device/localFile';
import {request, type CallOptions} from './callApi';
import {TIMEOUT_MS} from './client';
import type {Address} from './urls';

interface UploadOptions {
  fields?: Record<string, string>;
  /** How long the server may take once it has the whole file. */
  replyMs?: number;
}

/** Sends a file as multipart. It times out only when it stops making progress. */
export async function uploadFile<Name extends WriteRoute>(
  route: Name,
  file: LocalFile,
  options: Address<Name> & CallOptions & UploadOptions,
): Promise<ReplyOf<Name>> {
  const body = new FormData();
  for (const [name, value] of Object.entries(options.fields ?? {})) {
    body.append(name, value);
  }
  await appendFile(body, 'file', file);

  const stall = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const restartTimer = (ms = TIMEOUT_MS) => {
    clearTimeout(timer);
    timer = setTimeout(() => stall.abort(), ms);
  };
  restartTimer();
  try {
    return await request(
      route,
      {...options, body},
      {
        timeout: 0,
        signal: stall.signal,
        onUploadProgress: ({progress}) =>
          restartTimer(progress === 1 ? options.replyMs : undefined),
        onDownloadProgress: () => restartTimer(),
      },
    );
  } finally {
    clearTimeout(timer);
  }
}
