import {useEffect, useRef, useState} from 'react';

import {toApiError} from '../../services/api/ApiError';
import {uploadFile} from '../../services/api/uploadFile';
import type {LocalFile} from '../../services/device/localFile';
import {useSlug} from '../useSlug';
import {holdSubmit} from './uploads';

/** A photo that is chosen and not yet on the server. */
export interface Upload {
  file: LocalFile;
  /** Why the last try failed. */
  failure?: string;
}

/** Uploads photos one by one, in the order chosen, and holds the form's submit. */
export function usePhotoUploads(
  control: object,
  onUploaded: (url: string) => void,
) {
  const slug = useSlug();
  const [uploads, setUploads] = useState<Upload[]>([]);
  // The queue runs across renders, so it reads the latest values from here.
  const latest = useRef({uploads, onUploaded, queue: Promise.resolve()});
  latest.current.onUploaded = onUploaded;
  const [localUris] = useState(() => new Map<string, string>());

  function change(next: (current: Upload[]) => Upload[]) {
    latest.current.uploads = next(latest.current.uploads);
    setUploads(latest.current.uploads);
  }

  const isWanted = (file: LocalFile) =>
    latest.current.uploads.some(upload => upload.file === file);
  const remove = (file: LocalFile) =>
    change(all => all.filter(upload => upload.file !== file));
  const mark = (file: LocalFile, failure?: string) =>
    change(all => all.map(one => (one.file === file ? {file, failure} : one)));

  async function send(file: LocalFile) {
    try {
      const {url} = await uploadFile('POST /villages/:slug/photos', file, {
        params: {slug},
        quiet: true,
      });
      if (isWanted(file)) {
        localUris.set(url, file.uri);
        remove(file);
        latest.current.onUploaded(url);
      }
    } catch (error) {
      mark(file, toApiError(error).message);
    }
  }

  function enqueue(file: LocalFile) {
    mark(file);
    latest.current.queue = latest.current.queue.then(() =>
      isWanted(file) ? send(file) : undefined,
    );
  }

  function add(files: LocalFile[]) {
    change(all => [...all, ...files.map(file => ({file}))]);
    files.forEach(enqueue);
  }

  useEffect(() =>
    holdSubmit(control, async () => {
      latest.current.uploads
        .filter(upload => upload.failure)
        .forEach(upload => enqueue(upload.file));
      await latest.current.queue;
      return latest.current.uploads.length === 0;
    }),
  );

  return {uploads, localUris, add, remove, retry: enqueue};
}
