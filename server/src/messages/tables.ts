import type {Instant} from '@village/contract/api';
import type {PostType} from '@village/contract/posts/post';

import type {Flag} from '../db/tables';

export interface ConversationRow {
  id: string;
  village: string;
  itemType: PostType;
  /** No foreign key: a conversation outlives its post. */
  itemId: string;
  itemTitle: string;
  ownerId: string;
  starterId: string;
  createdAt: Instant;
  /** The `createdAt` of its latest message, which no other of its messages shares. */
  lastMessageAt: Instant;
}

export interface MessageRow {
  id: string;
  conversationId: string;
  fromId: string;
  toId: string;
  requestId: string | null;
  body: string;
  unread: Flag;
  hidden: Flag;
  createdAt: Instant;
}

declare module '../db/tables' {
  interface Tables {
    conversations: ConversationRow;
    messages: MessageRow;
  }
}
