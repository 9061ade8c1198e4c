import type {Entry, EntryQuery} from '@village/contract/directory/entry';
import {isOpenAt} from '@village/contract/hours/openState';
import {rankEntries} from '@village/contract/search/entrySearch';
import {LRUCache} from 'lru-cache';

import type {Db} from '../db/tables';
import type {VillageRecord} from '../villages/lookup';
import {toEntry} from './rows';
import {listedEntries} from './store';

const MAX_ENTRIES_KEPT = 20_000;

/** Keeps recently read directories by revision, and with them their search indexes. */
export class Directories {
  private readonly kept = new LRUCache<
    string,
    {revision: number; entries: Entry[]}
  >({
    maxSize: MAX_ENTRIES_KEPT,
    sizeCalculation: ({entries}) => entries.length + 1,
  });

  constructor(private readonly db: Db) {}

  /** Best first. Of equal matches, those of the village given first come first. */
  async search(
    villages: VillageRecord[],
    {kind, q = '', openAt}: EntryQuery,
  ): Promise<Entry[]> {
    const byVillage = villages.map(async village => {
      const isOpen = openAt ? isOpenAt(village, openAt) : () => true;
      const ranked = rankEntries(await this.entriesOf(village), q);
      return ranked.filter(
        ({item}) => (!kind || item.kind === kind) && isOpen(item),
      );
    });
    return (await Promise.all(byVillage))
      .flat()
      .sort((a, b) => b.score - a.score)
      .map(({item}) => item);
  }

  private async entriesOf({slug, revision}: VillageRecord): Promise<Entry[]> {
    const kept = this.kept.get(slug);
    if (kept?.revision === revision) {
      return kept.entries;
    }
    const entries = (
      await listedEntries(this.db, slug).selectAll().orderBy('id').execute()
    ).map(toEntry);
    this.kept.set(slug, {revision, entries});
    return entries;
  }
}
