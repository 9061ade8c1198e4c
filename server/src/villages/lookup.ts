import {setImmediate} from 'node:timers/promises';

import type {Clock} from '@village/contract/time/clock';
import {distanceKm} from '@village/contract/villages/distance';

import type {Db} from '../db/tables';
import {clockOf} from './clocks';
import type {VillageRow} from './tables';

export interface VillageRecord extends VillageRow {
  clock: Clock;
  neighbourSlugs: string[];
}

/** The villages that consent to a link with this one, as it does with them. */
export async function neighbourSlugsOf(
  db: Db,
  slug: string,
): Promise<string[]> {
  const links = await db
    .selectFrom('villageLinks as ours')
    .innerJoin('villageLinks as theirs', join =>
      join
        .onRef('theirs.village', '=', 'ours.other')
        .onRef('theirs.other', '=', 'ours.village'),
    )
    .select('ours.other')
    .where('ours.village', '=', slug)
    .execute();
  return links.map(link => link.other);
}

interface Batch {
  slugs: Set<string>;
  done: Promise<Map<string, VillageRecord>>;
}

/**
 * Finds villages as they are now, whichever process last wrote. The requests
 * of one turn of the event loop share a single look at the revisions, made
 * after the last of them arrived. Not for use inside a transaction.
 */
export class VillageLookup {
  private readonly known = new Map<string, VillageRecord>();
  private batch?: Batch;

  constructor(private readonly db: Db) {}

  async find(slug: string): Promise<VillageRecord | undefined> {
    this.batch ??= this.openBatch();
    this.batch.slugs.add(slug);
    return (await this.batch.done).get(slug);
  }

  /** Nearest first. */
  async neighboursOf(village: VillageRecord): Promise<VillageRecord[]> {
    const others = await Promise.all(
      village.neighbourSlugs.map(slug => this.find(slug)),
    );
    return others
      .filter(other => other !== undefined)
      .sort((a, b) => distanceKm(village, a) - distanceKm(village, b));
  }

  private openBatch(): Batch {
    const slugs = new Set<string>();
    const done = setImmediate().then(() => {
      this.batch = undefined;
      return this.current([...slugs]);
    });
    return {slugs, done};
  }

  private async current(slugs: string[]): Promise<Map<string, VillageRecord>> {
    const revisions = await this.db
      .selectFrom('villages')
      .select(['slug', 'revision'])
      .where('slug', 'in', slugs)
      .execute();
    const records = new Map<string, VillageRecord>();
    for (const {slug, revision} of revisions) {
      const known = this.known.get(slug);
      records.set(
        slug,
        known?.revision === revision ? known : await this.load(slug),
      );
    }
    return records;
  }

  private async load(slug: string): Promise<VillageRecord> {
    const row = await this.db
      .selectFrom('villages')
      .selectAll()
      .where('slug', '=', slug)
      .executeTakeFirstOrThrow();
    const record = {
      ...row,
      clock: clockOf(row.timezone),
      neighbourSlugs: await neighbourSlugsOf(this.db, slug),
    };
    this.known.set(slug, record);
    return record;
  }
}
