import type {PushMessage} from '../PushChannel';

/** `unavailable`: a browser that has no notifications of its own. */
export type Permission = 'granted' | 'undecided' | 'refused' | 'unavailable';

export interface TrayItem {
  message: PushMessage;
  title: string;
  body: string;
  createdAt: number;
}
