import {DEVICE_HEADER} from '@village/contract/notifications/device';
import {expect} from 'vitest';

import {newToken} from '../src/signing';

/** A person's phone, which keeps its position as the app does. */
class Phone {
  token = newToken();
  after = 0;
  headers = {[DEVICE_HEADER]: this.token};

  constructor(client) {
    this.client = client;
  }

  /** Sets the topics, and who is signed in when another client is given. */
  register(topics, client = this.client) {
    this.client = client;
    return client.create('/devices', {
      token: this.token,
      platform: 'android',
      topics,
      after: this.after,
    });
  }

  async read(path) {
    const reply = await this.client.get(
      `/devices/current/${path}`,
      this.headers,
    );
    expect(reply.status, reply.text).toBe(200);
    return reply.body.items;
  }

  /** What has alerted the phone since the last call, oldest first. */
  async received() {
    const items = await this.read(`missed?after=${this.after}`);
    this.after = items.at(-1)?.sequence ?? this.after;
    return items;
  }

  /** The list behind the bell, newest first. */
  listed() {
    return this.read('notifications');
  }
}

export async function listen(client, topics = []) {
  const phone = new Phone(client);
  await phone.register(topics);
  return phone;
}
