import type {
  DevicePlatform,
  StreamEvent,
} from '@village/contract/notifications/device';
import type {Notification} from '@village/contract/notifications/notification';
import type {Topic} from '@village/contract/notifications/topics';
import {Platform} from 'react-native';

import {readPreference} from '../../common/preferences';
import {callApi} from '../../services/api/callApi';
import {freshAccessToken} from '../../services/api/client';
import {taps} from '../device/taps';
import {Handlers} from '../Handlers';
import {position} from '../preferences';
import type {PushChannel, PushHandler} from '../PushChannel';
import './deviceHeader';
import {openStream} from './openStream';
import {receive} from './receive';
import {tidyTray} from './tidyTray';

const FIRST_RETRY_MS = 2000;
export const LAST_RETRY_MS = 60_000;

/** Pushes from our own server, over a stream that is reopened whenever it is lost. */
export class ServerPushChannel implements PushChannel {
  private token?: string;
  private topics: Topic[] = [];
  private failures = 0;
  private registeredWith: string | null = null;
  /** Ends whatever is under way: a registration, a stream or a wait. */
  private cancel = () => {};
  private sending: Promise<unknown> = Promise.resolve();
  private readonly arrivals = new Handlers();

  register(token: string, topics: Topic[]) {
    this.token = token;
    this.topics = topics;
    this.failures = 0;
    return this.connect(token);
  }

  async setTopics(topics: Topic[]) {
    const {token} = this;
    const hasChanged = String(topics) !== String(this.topics);
    this.topics = topics;
    if (token && hasChanged) {
      await this.send(token).catch(() => this.retry(token));
    }
  }

  onMessage(handler: PushHandler) {
    return this.arrivals.add(handler);
  }

  onOpen(handler: PushHandler) {
    return taps.add(handler);
  }

  close(): void {
    this.token = undefined;
    this.cancel();
  }

  /** One at a time, so that the server ends with the latest topics and account. */
  private send(token: string): Promise<unknown> {
    const sent = this.sending.then(async () => {
      this.registeredWith = await freshAccessToken();
      return callApi('POST /devices', {
        body: {
          token,
          platform: Platform.OS as DevicePlatform,
          topics: this.topics,
          after: readPreference(position),
        },
        quiet: true,
      });
    });
    this.sending = sent.catch(() => undefined);
    return sent;
  }

  private async connect(token: string): Promise<void> {
    let isCancelled = false;
    this.cancel();
    this.cancel = () => {
      isCancelled = true;
    };
    const isRegistered = await this.send(token).catch(() => false);
    if (isCancelled) {
      return;
    }
    if (!isRegistered) {
      return this.retry(token);
    }
    this.cancel = openStream(token, readPreference(position), {
      onEvent: (event, data) => this.handle(token, event, data),
      onLost: () => this.retry(token),
    });
    tidyTray().catch(() => undefined);
  }

  /** Waits longer each time, and at random, so that a restarted server is not rushed. */
  private retry(token: string): void {
    const longest = Math.min(
      FIRST_RETRY_MS * 2 ** this.failures++,
      LAST_RETRY_MS,
    );
    const timer = setTimeout(
      () => this.connect(token),
      (longest * (1 + Math.random())) / 2,
    );
    this.cancel();
    this.cancel = () => clearTimeout(timer);
  }

  /** A change of password gives the same user another session, which the device must join. */
  private async followSession(token: string): Promise<void> {
    if ((await freshAccessToken()) !== this.registeredWith) {
      await this.send(token);
    }
  }

  private async handle(
    token: string,
    event: StreamEvent,
    data: string,
  ): Promise<void> {
    this.failures = 0;
    if (event === 'replaced') {
      // Another tab has the stream. This one takes it back when it is next looked at.
      this.cancel();
    } else if (event === 'heartbeat') {
      await this.followSession(token).catch(() => this.retry(token));
    } else {
      const notification: Notification = JSON.parse(data);
      if (await receive(notification)) {
        this.arrivals.call(notification);
      }
    }
  }
}
