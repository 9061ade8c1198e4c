import {clearInterval, setInterval} from 'node:timers';

import {HEARTBEAT_MS} from '@village/contract/notifications/device';
import type {FastifyReply} from 'fastify';

import type {Db} from '../db/tables';
import {tooFast} from '../http/refusals';
import {logFailure} from '../log';
import {missedBy} from './deliveries';
import {Stream, toAlert} from './stream';
import {Watcher} from './watcher';

const LIMITS = {inAll: 10_000, perAddress: 2500};

/** The live streams of this process, one a device. */
export class Hub {
  private readonly streams = new Map<string, Stream>();
  private readonly countByAddress = new Map<string, number>();
  private readonly watcher: Watcher;
  private readonly heart = setInterval(
    () => this.streams.forEach(stream => stream.beat()),
    HEARTBEAT_MS,
  ).unref();
  private isClosed = false;

  constructor(
    private readonly db: Db,
    private readonly limits = LIMITS,
  ) {
    this.watcher = new Watcher(db, (notification, deviceIds) => {
      const alert = toAlert(notification);
      deviceIds.forEach(id => this.streams.get(id)?.send(alert));
    });
  }

  async open(
    deviceId: string,
    after: number,
    reply: FastifyReply,
  ): Promise<void> {
    await this.watcher.start();
    const {ip, method, socket} = reply.request;
    if (method === 'HEAD' || socket.destroyed) {
      return;
    }
    this.admit(ip);
    const stream = new Stream(reply.hijack().raw, after);
    this.streams.get(deviceId)?.giveWay();
    this.streams.set(deviceId, stream);
    reply.raw.once('close', () => {
      this.count(ip, -1);
      if (this.streams.get(deviceId) === stream) {
        this.streams.delete(deviceId);
      }
    });
    try {
      stream.begin((await missedBy(this.db, deviceId, after)).map(toAlert));
    } catch (error) {
      logFailure('Opening a stream', error);
      stream.end();
    }
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearInterval(this.heart);
    this.streams.forEach(stream => stream.end());
    await this.watcher.stop();
  }

  private admit(address: string): void {
    if (
      this.isClosed ||
      this.streams.size >= this.limits.inAll ||
      (this.countByAddress.get(address) ?? 0) >= this.limits.perAddress
    ) {
      throw tooFast({
        fr: 'Trop d’appareils sont connectés. Réessayez plus tard.',
        en: 'Too many devices are connected. Try again later.',
      });
    }
    this.count(address, 1);
  }

  private count(address: string, change: number): void {
    const count = (this.countByAddress.get(address) ?? 0) + change;
    if (count === 0) {
      this.countByAddress.delete(address);
    } else {
      this.countByAddress.set(address, count);
    }
  }
}
