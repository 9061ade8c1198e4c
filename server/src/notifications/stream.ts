import type {ServerResponse} from 'node:http';

import type {StreamEvent} from '@village/contract/notifications/device';
import type {Notification} from '@village/contract/notifications/notification';

/** A device that reads nothing is dropped, and catches up when it reconnects. */
const MAX_UNSENT_BYTES = 1024 * 1024;

const frameOf = (event: StreamEvent, data: object = {}) =>
  `event: ${event}\ndata: ${JSON.stringify(data)}\n\n`;

/** A notification as it goes on the wire, written once for all its devices. */
export interface Alert {
  sequence: number;
  frame: string;
}

export function toAlert(notification: Notification): Alert {
  return {
    sequence: notification.sequence,
    frame: frameOf('notification', notification),
  };
}

/** One device's server-sent events: what it missed, then what comes, in order and once each. */
export class Stream {
  /** What comes while the missed ones are being read. */
  private held: Alert[] | null = [];

  constructor(
    private readonly response: ServerResponse,
    private position: number,
  ) {
    response.writeHead(200, {
      'content-type': 'text/event-stream; charset=utf-8',
      'cache-control': 'no-store, no-transform',
      // Or nginx would hold events back until its buffer fills.
      'x-accel-buffering': 'no',
      connection: 'close',
    });
  }

  begin(missed: Alert[]): void {
    const first = [...missed, ...(this.held ?? [])];
    this.held = null;
    first.forEach(alert => this.send(alert));
    this.beat();
  }

  send(alert: Alert): void {
    if (this.held) {
      this.held.push(alert);
    } else if (alert.sequence > this.position) {
      this.position = alert.sequence;
      this.write(alert.frame);
    }
  }

  beat(): void {
    this.write(frameOf('heartbeat'));
  }

  giveWay(): void {
    this.write(frameOf('replaced'));
    this.end();
  }

  end(): void {
    // Ending alone would wait for ever on a device that has stopped reading.
    const {socket} = this.response;
    this.response.end();
    if (this.response.writableLength > 0) {
      socket?.destroy();
    }
  }

  private write(frame: string): void {
    if (this.response.writableLength > MAX_UNSENT_BYTES) {
      this.response.destroy();
    } else if (!this.response.writableEnded) {
      this.response.write(frame);
    }
  }
}
