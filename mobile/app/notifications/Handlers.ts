import type {PushHandler, PushMessage, Unsubscribe} from './PushChannel';

/** Holds a message that comes before any handler, as a tap that launches the app does. */
export class Handlers {
  private readonly handlers = new Set<PushHandler>();
  private held?: PushMessage;

  add(handler: PushHandler): Unsubscribe {
    this.handlers.add(handler);
    if (this.held) {
      this.call(this.held);
    }
    return () => this.handlers.delete(handler);
  }

  call(message: PushMessage): void {
    this.held = this.handlers.size === 0 ? message : undefined;
    this.handlers.forEach(handler => handler(message));
  }
}
