import type {Notification} from '@village/contract/notifications/notification';
import type {Topic} from '@village/contract/notifications/topics';

export type PushMessage = Pick<
  Notification,
  'id' | 'village' | 'target' | 'userId'
>;

export type PushHandler = (message: PushMessage) => void;

export type Unsubscribe = () => void;

/** How pushes reach the app. No method rejects: a channel keeps trying by itself. */
export interface PushChannel {
  /** Starts delivery, or starts it afresh, for whoever is signed in. */
  register(token: string, topics: Topic[]): Promise<void>;
  setTopics(topics: Topic[]): Promise<void>;
  /** A message has arrived. */
  onMessage(handler: PushHandler): Unsubscribe;
  /** The user has tapped one. */
  onOpen(handler: PushHandler): Unsubscribe;
}
