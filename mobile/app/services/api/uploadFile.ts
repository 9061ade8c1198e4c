import type {ReplyOf, WriteRoute} from '@village/contract/api';

import {appendFile} from '../device/formPart';
import type {LocalFile} from '../device/localFile';
import {request, type CallOptions} from './callApi';
import {TIMEOUT_MS} from './client';
import type {Address} from './urls';

/** Sends a file as multipart. It times out only when it stops making progress. */
export async function uploadFile<Name extends WriteRoute>(
  route: Name,
  file: LocalFile,
  options: Address<Name> & CallOptions & {fields?: Record<string, string>},
): Promise<ReplyOf<Name>> {
  const body = new FormData();
  for (const [name, value] of Object.entries(options.fields ?? {})) {
    body.append(name, value);
  }
  await appendFile(body, 'file', file);

  const stall = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const restartTimer = () => {
    clearTimeout(timer);
    timer = setTimeout(() => stall.abort(), TIMEOUT_MS);
  };
  restartTimer();
  try {
    return await request(
      route,
      {...options, body},
      {
        // Axios does not recognise React Native's FormData by itself.
        headers: {'Content-Type': 'multipart/form-data'},
        timeout: 0,
        signal: stall.signal,
        onUploadProgress: restartTimer,
        onDownloadProgress: restartTimer,
      },
    );
  } finally {
    clearTimeout(timer);
  }
}
