import type {Target} from '@village/contract/notifications/target';

import type {Db, Trx} from './db/tables';

/** Something that a user or a publisher posted, as moderation and messages see it. */
export interface Item {
  id: string;
  village: string;
  title: string;
  text: string;
  /** As stored: a hidden item's need signing. */
  photos: string[];
  /** Null once its author's account is gone. */
  ownerId: string | null;
  hidden: boolean;
  /** Not resolved, expired or over. */
  current: boolean;
  /** The town hall's own word, which only its operators can hide. */
  official?: boolean;
  /** The only other person who can see a private item, and so report it. */
  recipientId?: string;
  /** Where its author finds it, when it has no page of its own. */
  target?: Target;
}

export interface ItemKind {
  find(db: Db, village: string, id: string): Promise<Item | undefined>;
  /** Also conceals its photos, or shows them again. */
  setHidden(trx: Trx, item: Item, hidden: boolean): Promise<void>;
}
