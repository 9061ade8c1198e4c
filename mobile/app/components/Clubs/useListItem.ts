import type {Entry} from '@village/contract/directory/entry';
import {useState} from 'react';

import {useIsOffline} from '../../common/useIsOffline';
import {useGo} from '../../navigation/useGo';
import {callApi} from '../../services/api/callApi';
import {showFailure} from '../../services/api/showFailure';

type ListName = 'activities' | 'volunteerCalls';

export interface ItemFormProps {
  entry: Entry;
  index: string | undefined;
}

/** Edits one item of an entry's list, or adds one when there is no index. */
export function useListItem<Name extends ListName>(
  name: Name,
  {entry, index}: ItemFormProps,
) {
  type Item = Entry[Name][number];
  const go = useGo();
  const [original] = useState<Item | undefined>(
    () => entry[name][Number(index)],
  );

  /** Into the list as it is now, so that another publisher's change is kept. */
  async function replaceWith(...replacements: Item[]): Promise<void> {
    const params = {slug: entry.village, id: entry.id};
    const list: Item[] = [
      ...(await callApi('GET /villages/:slug/entries/:id', {params}))[name],
    ];
    // A retry finds its own earlier save, and takes its place.
    const known = [original, ...replacements].map(item => JSON.stringify(item));
    const position = known
      .map(item => list.findIndex(other => JSON.stringify(other) === item))
      .find(found => found >= 0);
    list.splice(position ?? list.length, 1, ...replacements);
    await callApi('PATCH /villages/:slug/entries/:id', {
      params,
      body: {[name]: list},
    });
  }

  const remove = (): Promise<void> =>
    replaceWith().then(go.back, error => showFailure(error, remove));

  return {
    original,
    save: (item: Item) => replaceWith(item),
    deletion: {disabled: useIsOffline(), onDelete: remove},
  };
}
