import type {Page} from '@village/contract/api';
import type {Entry, EntryQuery} from '@village/contract/directory/entry';
import {isOpenAt} from '@village/contract/hours/openState';
import {rankEntries} from '@village/contract/search/entrySearch';
import {LRUCache} from 'lru-cache';

import {wholePage} from '../db/paging';
import type {Db} from '../db/tables';
import type {VillageRecord} from '../villages/lookup';
import {toEntry} from './rows';
import {listedEntries} from './store';
import type {EntryRow} from './tables';

const MAX_ENTRIES_KEPT = 12_000;

interface Directory {
  revision: number;
  rows: EntryRow[];
  entries: Entry[];
}

function areSame(rows: EntryRow[], others: EntryRow[]): boolean {
  const columns = Object.keys(rows[0] ?? {}) as (keyof EntryRow)[];
  return (
    rows.length === others.length &&
    rows.every((row, at) =>
      columns.every(column => row[column] === others[at]?.[column]),
    )
  );
}

/** Keeps recently read directories by revision, and with them their search indexes. */
export class Directories {
  private readonly loading = new WeakMap<VillageRecord, Promise<Entry[]>>();
  private readonly kept = new LRUCache<string, Directory>({
    maxSize: MAX_ENTRIES_KEPT,
    sizeCalculation: ({entries}) => entries.length + 1,
  });
  private readonly pages = new LRUCache<string, Page<Entry>>({
    maxSize: MAX_ENTRIES_KEPT,
    sizeCalculation: ({items}) => items.length + 1,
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

  /** Queries with the same results, as most instants of `openAt` have, share one page and its bytes. */
  pageOf(villages: VillageRecord[], entries: Entry[]): Page<Entry> {
    const key = [
      ...villages.map(({slug, revision}) => `${slug} ${revision}`),
      ...entries.map(entry => entry.id),
    ].join();
    const page = this.pages.get(key) ?? wholePage(entries);
    this.pages.set(key, page);
    return page;
  }

  private entriesOf(village: VillageRecord): Entry[] | Promise<Entry[]> {
    const kept = this.kept.get(village.slug);
    if (kept?.revision === village.revision) {
      return kept.entries;
    }
    // Different searches that arrive after a write share one query and one index.
    const loading =
      this.loading.get(village) ??
      this.load(village).finally(() => this.loading.delete(village));
    this.loading.set(village, loading);
    return loading;
  }

  private async load({slug, revision}: VillageRecord): Promise<Entry[]> {
    const rows = await listedEntries(this.db, slug)
      .selectAll()
      .orderBy('id')
      .execute();
    // Most writes are not to the directory. Its order and index last as long as its array.
    const kept = this.kept.get(slug);
    const directory =
      kept && areSame(rows, kept.rows)
        ? {...kept, revision}
        : {revision, rows, entries: rows.map(toEntry)};
    this.kept.set(slug, directory);
    return directory.entries;
  }
}
