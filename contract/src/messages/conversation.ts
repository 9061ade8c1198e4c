import type {Instant, Page, PageQuery} from '../api';
import type {PostType} from '../posts/post';

export const MAX_MESSAGE_LENGTH = 2000;

export interface Message {
  id: string;
  conversationId: string;
  itemType: PostType;
  itemId: string;
  fromId: string;
  toId: string;
  /** Empty for the recipient of a message that the operator hid. */
  body: string;
  hidden: boolean;
  createdAt: Instant;
}

/** What two people say about one post, as one of them sees it. */
export interface Conversation {
  id: string;
  /** The slug of the post's village. */
  village: string;
  itemType: PostType;
  itemId: string;
  /** As it was when the conversation began. */
  itemTitle: string;
  other: {id: string; displayName: string};
  lastMessage: Message;
  unread: number;
}

/** `gone` does not tell a deleted post from a hidden one. */
export type ItemState = 'current' | 'over' | 'gone';

export interface ConversationDetail extends Conversation {
  itemState: ItemState;
  /** Why the caller cannot write, if so. */
  closedBy: 'ownBlock' | 'otherBlock' | 'bar' | null;
}

export interface MessageInput {
  body: string;
  /** The same text sent again with the same id is stored once. */
  requestId?: string;
}

export interface FirstMessageInput extends MessageInput {
  itemType: PostType;
  itemId: string;
}

export interface InboxQuery extends PageQuery {
  itemId?: string;
}

declare module '../api' {
  interface Routes {
    'GET /me/conversations': {query: InboxQuery; reply: Page<Conversation>};
    'POST /me/conversations': {body: FirstMessageInput; reply: Conversation};
    'GET /me/conversations/unread': {reply: {count: number}};
    'GET /me/conversations/:id': {reply: ConversationDetail};
    'GET /me/conversations/:id/messages': {
      query: PageQuery;
      reply: Page<Message>;
    };
    'POST /me/conversations/:id/messages': {body: MessageInput; reply: Message};
    'POST /me/conversations/:id/read': {body: {upTo: Instant}; reply: void};
  }
}
