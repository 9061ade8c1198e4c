import {setTimeout as sleep} from 'node:timers/promises';

import type {Notification} from '@village/contract/notifications/notification';

import type {Db} from '../db/tables';
import {logFailure} from '../log';
import {devicesToAlert, toNotification} from './deliveries';
import {lastSequence} from './sequence';

const POLL_MS = 200;
const PAUSE_AFTER_FAILURE_MS = 3000;
const BATCH = 200;

type Listener = (notification: Notification, deviceIds: string[]) => void;

/**
 * Follows the table of notifications, whichever process or command writes to
 * it. One query a poll serves all the devices of this process.
 */
export class Watcher {
  private readonly stopping = new AbortController();
  private position = 0;
  private started?: Promise<void>;
  private running?: Promise<void>;

  constructor(
    private readonly db: Db,
    private readonly listener: Listener,
  ) {}

  /** Once this resolves, the listener hears of every later notification. */
  start(): Promise<void> {
    this.started ??= lastSequence(this.db).then(
      position => {
        this.position = position;
        this.running = this.run();
      },
      error => {
        this.started = undefined;
        throw error;
      },
    );
    return this.started;
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    await this.running;
  }

  private async run(): Promise<void> {
    const {signal} = this.stopping;
    while (!signal.aborted) {
      const pause = await this.poll().then(
        () => POLL_MS,
        error => {
          logFailure('Looking for notifications', error);
          return PAUSE_AFTER_FAILURE_MS;
        },
      );
      await sleep(pause, undefined, {signal}).catch(() => {});
    }
  }

  private async poll(): Promise<void> {
    const rows = await this.db
      .selectFrom('notifications')
      .selectAll()
      .where('sequence', '>', this.position)
      .orderBy('sequence')
      .limit(BATCH)
      .execute();
    for (const row of rows) {
      this.listener(toNotification(row), await devicesToAlert(this.db, row.id));
      this.position = row.sequence;
    }
  }
}
