import type {Entry} from '@village/contract/directory/entry';

import type {Reading} from '../../services/api/reading';
import {useRead} from '../../services/api/useRead';
import {useEntries} from './useEntries';

/** One entry, from the saved directory until the server gives a newer one. */
export function useEntry(id: string): Reading<Entry> {
  const directory = useEntries();
  const own = useRead('GET /villages/:slug/entries/:id', {
    params: {id},
    save: false,
  });
  if (own.error?.status === 404) {
    return {...own, data: undefined};
  }
  const listed = directory.data?.items.find(entry => entry.id === id);
  const isListedNewer =
    listed && (!own.data || listed.updatedAt > own.data.updatedAt);
  const data = isListedNewer ? listed : own.data;
  const error = directory.isLoading ? undefined : own.error;
  return {data, error, isLoading: !data && !error, refresh: own.refresh};
}
