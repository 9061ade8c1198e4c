import type {Instant} from '@village/contract/api';
import {instantAt, today} from '@village/contract/time/clock';
import {shiftDay} from '@village/contract/time/days';
import {LRUCache} from 'lru-cache';

import type {VillageLookup, VillageRecord} from '../villages/lookup';
import type {FileReply} from './replies';

/** Before compression. The compressed copies add a fraction of it. */
const MAX_BYTES = 24 * 1024 * 1024;
const BYTES_PER_RECORD = 1024;

/** What a reply was made from: the revisions it read, and the time at which it stops being true. */
export class Freshness {
  private readonly revisions = new Map<string, number>();
  private readonly begunAt = Date.now();
  private expiresAt = Infinity;

  dependOn({slug, revision, clock}: VillageRecord): void {
    if (!this.revisions.has(slug)) {
      this.revisions.set(slug, revision);
      this.staleAt(instantAt(clock, shiftDay(today(clock), 1)));
    }
  }

  /** Instants that have passed when the reply is begun change nothing. */
  staleAt(instant: Instant | null | undefined): void {
    const ms = instant ? Date.parse(instant) : Infinity;
    if (ms >= this.begunAt) {
      this.expiresAt = Math.min(this.expiresAt, ms);
    }
  }

  /** As far as the clock and the requested village tell. */
  holdsFor({slug, revision}: VillageRecord): boolean {
    return this.revisions.get(slug) === revision && Date.now() < this.expiresAt;
  }

  get spansVillages(): boolean {
    return this.revisions.size > 1;
  }

  async holdsForAll(villages: VillageLookup): Promise<boolean> {
    const current = await Promise.all(
      [...this.revisions.keys()].map(slug => villages.find(slug)),
    );
    return current.every(
      village => village !== undefined && this.holdsFor(village),
    );
  }
}

interface Cached {
  file: FileReply;
  freshness: Freshness;
}

type Make = (freshness: Freshness) => Promise<FileReply>;

/** Replies that are the same for all their readers, kept as bytes for as long as they are true. */
export class ReplyCache {
  private readonly making = new Map<string, Promise<Cached>>();
  private readonly cached = new LRUCache<string, Cached>({
    maxSize: MAX_BYTES,
    sizeCalculation: ({file}, key) =>
      BYTES_PER_RECORD + key.length + file.bytes.length,
  });

  constructor(private readonly villages: VillageLookup) {}

  async get(
    key: string,
    village: VillageRecord,
    make: Make,
  ): Promise<FileReply> {
    const kept = this.cached.get(key);
    if (kept && (await this.holds(kept, village))) {
      return kept.file;
    }
    // A crowd that arrives after a write shares one query.
    const shared = await this.making.get(key)?.catch(() => undefined);
    if (shared && (await this.holds(shared, village))) {
      return shared.file;
    }
    const freshness = new Freshness();
    freshness.dependOn(village);
    const making = make(freshness).then(file => ({
      // The same bytes again are compressed already.
      file: file.etag === kept?.file.etag ? kept.file : file,
      freshness,
    }));
    this.making.set(key, making);
    try {
      const made = await making;
      this.cached.set(key, made);
      return made.file;
    } finally {
      this.making.delete(key);
    }
  }

  private holds(
    {freshness}: Cached,
    village: VillageRecord,
  ): boolean | Promise<boolean> {
    return freshness.spansVillages
      ? freshness.holdsForAll(this.villages)
      : freshness.holdsFor(village);
  }
}
