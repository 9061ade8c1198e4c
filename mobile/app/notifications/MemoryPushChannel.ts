import type {Topic} from '@village/contract/notifications/topics';

import {Handlers} from './Handlers';
import type {PushChannel, PushHandler, PushMessage} from './PushChannel';

/** A channel with no server, through which a test fires and taps messages. */
export class MemoryPushChannel implements PushChannel {
  token: string | null = null;
  topics: Topic[] = [];
  private readonly arrivals = new Handlers();
  private readonly taps = new Handlers();

  async register(token: string, topics: Topic[]) {
    this.token = token;
    this.topics = topics;
  }

  async setTopics(topics: Topic[]) {
    this.topics = topics;
  }

  onMessage(handler: PushHandler) {
    return this.arrivals.add(handler);
  }

  onOpen(handler: PushHandler) {
    return this.taps.add(handler);
  }

  /** Tells whether the device got the message. */
  fire(topic: Topic, message: PushMessage): boolean {
    const isDelivered = this.token !== null && this.topics.includes(topic);
    if (isDelivered) {
      this.arrivals.call(message);
    }
    return isDelivered;
  }

  tap(message: PushMessage): void {
    this.taps.call(message);
  }
}
