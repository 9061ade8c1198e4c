import type {Command} from 'commander';

import type {Context} from './context';
import type {Db, Trx} from './db/tables';
import type {Api} from './http/api';
import type {ItemKind} from './items';
import type {VillageRecord} from './villages/lookup';

export interface Job {
  name: string;
  everyMs: number;
  run(context: Context): Promise<unknown>;
}

/** What a messaging app shows for a shared link. */
export interface Preview {
  title: string;
  description: string;
  imageUrl: string | null;
}

/** Everything that one feature adds to the server. */
export interface Feature {
  routes?(api: Api, context: Context): void;
  commands?(program: Command): void;
  /** Each runs in one process only, however many share the database. */
  jobs?: Job[];
  /** How much waits for the operator, by the name of the console's queue. */
  queues?: Record<string, (db: Db, village: string) => Promise<number>>;
  /** What can be reported and hidden, by the `itemType` that the API names. */
  items?: Record<string, ItemKind>;
  /** By the second segment of a link: `directory` for `/<slug>/directory/<id>`. */
  previews?: Record<
    string,
    (
      context: Context,
      village: VillageRecord,
      id: string,
    ) => Promise<Preview | undefined>
  >;
  /**
   * Removes what the cascade from `users` leaves of an account being deleted,
   * and names the villages whose public data changes.
   */
  forgetUser?(trx: Trx, userId: string): Promise<string[]>;
  /** Called before deleted entries are purged, and with them every row that belongs to them. */
  forgetEntries?(trx: Trx, entryIds: string[]): Promise<void>;
}
